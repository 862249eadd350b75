package guest

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
)

const (
	pollInterval       = 200 * time.Millisecond
	pollTimeout        = 3 * time.Second
	maxSubscriberCount = 20_000
	maxPendingChanges  = 256
)

// listState is immutable. Closing superseded wakes every subscriber, so a slow one blocks nobody.
type listState struct {
	access     model.ListAccess
	isDeleted  bool
	superseded chan struct{}
}

type watchedList struct {
	state           listState
	subscriberCount int
}

// versionWatcher follows the content version of the lists that have subscribers. It polls for other
// servers' writes, and reads at once after a write of this process.
type versionWatcher struct {
	store          *store.Store
	logger         *slog.Logger
	changedListIDs chan string
	stopped        chan struct{}

	mutex           sync.RWMutex
	lists           map[string]*watchedList
	subscriberCount int
}

func newVersionWatcher(database *store.Store, logger *slog.Logger) *versionWatcher {
	watcher := &versionWatcher{
		store:          database,
		logger:         logger,
		changedListIDs: make(chan string, maxPendingChanges),
		stopped:        make(chan struct{}),
		lists:          map[string]*watchedList{},
	}
	database.OnListChange(watcher.reportChange)
	return watcher
}

// subscribe returns false when the process has maxSubscriberCount subscribers. Otherwise the caller must unsubscribe.
func (w *versionWatcher) subscribe(access model.ListAccess) bool {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if w.subscriberCount == maxSubscriberCount {
		return false
	}
	if w.lists[access.ID] == nil {
		w.lists[access.ID] = &watchedList{state: listState{access: access, superseded: make(chan struct{})}}
	}
	w.lists[access.ID].subscriberCount++
	w.subscriberCount++
	return true
}

func (w *versionWatcher) unsubscribe(listID string) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.subscriberCount--
	w.lists[listID].subscriberCount--
	if w.lists[listID].subscriberCount == 0 {
		delete(w.lists, listID)
	}
}

// getState requires a subscription to listID.
func (w *versionWatcher) getState(listID string) listState {
	w.mutex.RLock()
	defer w.mutex.RUnlock()
	return w.lists[listID].state
}

func (w *versionWatcher) reportChange(listID string) {
	w.mutex.RLock()
	defer w.mutex.RUnlock()
	if w.lists[listID] == nil {
		return
	}
	select {
	case w.changedListIDs <- listID:
	default: // The next poll finds the change.
	}
}

func (w *versionWatcher) run(ctx context.Context) {
	defer close(w.stopped)
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	isFailing := false
	for {
		var listIDs []string
		select {
		case <-ctx.Done():
			return
		case listID := <-w.changedListIDs:
			listIDs = []string{listID}
		case <-ticker.C:
			listIDs = w.getListIDs()
		}
		err := w.pollLists(ctx, listIDs)
		if err != nil && !isFailing && ctx.Err() == nil {
			w.logger.Error("polling list versions failed", "error", err)
		}
		isFailing = err != nil
	}
}

func (w *versionWatcher) getListIDs() []string {
	w.mutex.RLock()
	defer w.mutex.RUnlock()
	return slices.Collect(maps.Keys(w.lists))
}

func (w *versionWatcher) pollLists(ctx context.Context, listIDs []string) error {
	if len(listIDs) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	accesses, err := w.store.FindListAccesses(ctx, listIDs)
	if err != nil {
		return err
	}
	accessByListID := make(map[string]model.ListAccess, len(accesses))
	for _, access := range accesses {
		accessByListID[access.ID] = access
	}

	w.mutex.Lock()
	defer w.mutex.Unlock()
	for _, listID := range listIDs {
		access, exists := accessByListID[listID]
		if list := w.lists[listID]; list != nil && access.ContentVersion != list.state.access.ContentVersion {
			close(list.state.superseded)
			list.state = listState{access: access, isDeleted: !exists, superseded: make(chan struct{})}
		}
	}
	return nil
}
