package httpserver

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

// startServing runs Serve on loopback until ctx ends, and returns its address.
func startServing(ctx context.Context, t *testing.T, handler http.Handler) (string, *errgroup.Group) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	var group errgroup.Group
	group.Go(func() error { return Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) })
	return listener.Addr().String(), &group
}

func waitUntilRefused(address string) {
	for {
		connection, err := net.Dial("tcp", address)
		if err != nil {
			return
		}
		connection.Close()
		time.Sleep(time.Millisecond)
	}
}

// assertCompleteResponse checks that url's body ends cleanly and that Serve returns nil after shutDown.
func assertCompleteResponse(t *testing.T, url string, shutDown func(), group *errgroup.Group) {
	t.Helper()
	response, err := http.Get(url)
	if err != nil {
		t.Fatal(err)
	}
	defer response.Body.Close()
	shutDown()
	if body, err := io.ReadAll(response.Body); err != nil || response.StatusCode != http.StatusOK || len(body) == 0 {
		t.Errorf("got %d %q, %v; expected a complete body", response.StatusCode, body, err)
	}
	if err := group.Wait(); err != nil {
		t.Error(err)
	}
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	release := make(chan struct{})
	address, group := startServing(ctx, t, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.(http.Flusher).Flush()
		<-release
		fmt.Fprint(w, "finished")
	}))
	assertCompleteResponse(t, "http://"+address, func() {
		cancel()
		waitUntilRefused(address)
		close(release)
	}, group)
}

func TestShutdownEndsEventStreams(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	options := createRouterOptions(t, io.Discard)
	list := storetest.CreateList(t, options.Store, model.GiftList{})
	go options.Guest.Run(ctx)
	address, group := startServing(ctx, t, NewRouter(options))
	assertCompleteResponse(t, "http://"+address+"/l/"+list.Slug+"/events", cancel, group)
}
