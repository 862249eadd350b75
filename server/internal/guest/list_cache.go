package guest

import (
	"context"
	"fmt"

	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/singleflight"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
)

const (
	maxListCacheBytes = 24 << 20
	// emptyGzipPageBytes is about the size of a compressed page without cards.
	emptyGzipPageBytes = 16 << 10
)

type listKey struct {
	listID       string
	language     model.Locale
	isMemberView bool
}

// listCache holds the latest rendered version of the lists in use. Nothing invalidates it: the
// caller reads the content version from the database, and any other version is a miss.
type listCache struct {
	store     *store.Store
	publicURL string
	entries   *otter.Cache[listKey, *renderedList]
	loads     singleflight.Group
}

func newListCache(database *store.Store, publicURL string) *listCache {
	entries := otter.Must(&otter.Options[listKey, *renderedList]{MaximumWeight: maxListCacheBytes, Weigher: estimateListBytes})
	return &listCache{store: database, publicURL: publicURL, entries: entries}
}

// getList returns the list at contentVersion or later. Concurrent misses share one load.
func (c *listCache) getList(ctx context.Context, key listKey, contentVersion int64) (*renderedList, error) {
	if cached, isCached := c.entries.GetIfPresent(key); isCached && cached.list.ContentVersion == contentVersion {
		return cached, nil
	}
	loaded, err, _ := c.loads.Do(fmt.Sprint(key, contentVersion), func() (any, error) {
		// The load must outlive this request, whose client may leave while others wait.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
		defer cancel()
		return c.loadList(ctx, key)
	})
	return loaded.(*renderedList), err
}

func (c *listCache) loadList(ctx context.Context, key listKey) (*renderedList, error) {
	list, err := c.store.FindGuestList(ctx, key.listID)
	if err != nil {
		return nil, err
	}
	previous, _ := c.entries.GetIfPresent(key)
	rendered, err := renderList(key, list, c.publicURL, previous)
	if err != nil {
		return nil, err
	}
	c.entries.Set(key, rendered)
	return rendered, nil
}

func estimateListBytes(_ listKey, list *renderedList) uint32 {
	byteCount := emptyGzipPageBytes
	for _, card := range list.cards {
		// The view and the compressed page together hold about as many bytes as the markup.
		byteCount += 2 * len(card.html)
	}
	return uint32(byteCount)
}
