package guest

import (
	"context"
	"fmt"
	"html"
	"io"
	"log/slog"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/netip"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/auth"
	"oskastund/server/internal/clientip"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
	"oskastund/server/internal/store/storetest"
)

func TestMain(m *testing.M) { storetest.Main(m) }

const testPublicURL = "http://oskastund.example"

var (
	testSigner    = auth.NewSigner(strings.Repeat("s", 32))
	loopbackProxy = clientip.Resolver{TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}}
	addressCount  atomic.Uint32
)

// testServer stands for one server process. All of them share the package's database.
type testServer struct {
	t      testing.TB
	store  *store.Store
	guest  *Server
	router chi.Router
	url    string
	stop   func()
}

func startServer(t testing.TB) *testServer { return startServerWithProxies(t, loopbackProxy) }

func startServerWithProxies(t testing.TB, resolver clientip.Resolver) *testServer {
	database := storetest.Open(t)
	server := NewServer(Options{
		Store: database, Signer: testSigner, ClientIP: resolver, PublicURL: testPublicURL, Logger: slog.New(slog.NewTextHandler(t.Output(), nil)),
	})
	router := chi.NewRouter()
	router.NotFound(server.ServeNotFound)
	server.Routes(router)
	httpServer := httptest.NewServer(router)
	ctx, cancel := context.WithCancel(context.Background())
	go server.Run(ctx)
	stop := func() {
		cancel()
		httpServer.Close()
	}
	t.Cleanup(stop)
	return &testServer{t: t, store: database, guest: server, router: router, url: httpServer.URL, stop: stop}
}

func (s *testServer) createList(list model.GiftList) model.GiftList {
	return storetest.CreateList(s.t, s.store, list)
}

func (s *testServer) createItem(list model.GiftList, item model.Item) model.Item {
	return storetest.CreateItem(s.t, s.store, list, item)
}

func (s *testServer) createListWithItem(quantity int) (model.GiftList, model.Item) {
	list := s.createList(model.GiftList{})
	return list, s.createItem(list, model.Item{Quantity: quantity})
}

func (s *testServer) updateList(list model.GiftList, change func(*model.GiftList)) {
	requireNoError(s.t, s.store.UpdateList(s.t.Context(), list.ID, list.OwnerID, change))
}

func (s *testServer) setPassword(list model.GiftList, password string) {
	hash, err := auth.HashPassword(s.t.Context(), password)
	requireNoError(s.t, err)
	s.updateList(list, func(list *model.GiftList) { list.PasswordHash = &hash })
}

func (s *testServer) archiveList(list model.GiftList) {
	s.updateList(list, func(list *model.GiftList) { list.Status = model.ListArchived })
}

func (s *testServer) getReservedUnits(list model.GiftList) int {
	memberList, err := s.store.FindMemberList(s.t.Context(), list.ID, list.OwnerID)
	requireNoError(s.t, err)
	return memberList.ReservedUnits
}

// browser has its own cookies and its own address behind the proxy. It follows no redirect.
type browser struct {
	server  *testServer
	client  *http.Client
	headers http.Header
}

type response struct {
	status int
	header http.Header
	body   string
}

func (s *testServer) openBrowser() *browser {
	jar, _ := cookiejar.New(nil)
	number := addressCount.Add(1)
	return &browser{
		server:  s,
		client:  &http.Client{Jar: jar, CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }},
		headers: http.Header{"X-Forwarded-For": {fmt.Sprintf("10.0.%d.%d", number>>8, number&255)}, "Accept-Language": {"en"}},
	}
}

// openBrowserAtSameAddress returns a browser without cookies that shares the address of b.
func (b *browser) openBrowserAtSameAddress(server *testServer) *browser {
	other := server.openBrowser()
	other.headers = b.headers.Clone()
	return other
}

func (b *browser) openRequest(method, path string, form url.Values) (*http.Response, error) {
	request, err := http.NewRequestWithContext(b.server.t.Context(), method, b.server.url+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, err
	}
	request.Header = b.headers.Clone()
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return b.client.Do(request)
}

// sendRequest can run on any goroutine.
func (b *browser) sendRequest(method, path string, form url.Values) response {
	result, err := b.openRequest(method, path, form)
	if err != nil {
		b.server.t.Errorf("%s %s: %v", method, path, err)
		return response{}
	}
	defer result.Body.Close()
	body, _ := io.ReadAll(result.Body)
	return response{status: result.StatusCode, header: result.Header, body: string(body)}
}

func (b *browser) get(path string) response { return b.sendRequest(http.MethodGet, path, nil) }

func (b *browser) post(path string, form url.Values) response {
	return b.sendRequest(http.MethodPost, path, form)
}

func (b *browser) getList(list model.GiftList) response { return b.get("/l/" + list.Slug) }

func (b *browser) followRedirect(redirect response) response {
	b.server.t.Helper()
	assertStatus(b.server.t, redirect, http.StatusSeeOther)
	return b.get(redirect.header.Get("Location"))
}

func buildReserveForm(item model.Item, quantity int) url.Values {
	return url.Values{"itemId": {item.ID}, "guestName": {"Sigrún"}, "quantity": {strconv.Itoa(quantity)}, "reservationId": {model.NewID()}}
}

func (b *browser) postReserveForm(list model.GiftList, form url.Values) response {
	return b.post("/l/"+list.Slug+"/reserve", form)
}

// reserveItem expects success and returns the reservation's id.
func (b *browser) reserveItem(list model.GiftList, item model.Item, quantity int) string {
	b.server.t.Helper()
	form := buildReserveForm(item, quantity)
	assertStatus(b.server.t, b.postReserveForm(list, form), http.StatusSeeOther)
	return form.Get("reservationId")
}

func (b *browser) unlockList(list model.GiftList, password string) response {
	return b.post("/l/"+list.Slug+"/unlock", url.Values{"password": {password}})
}

// findMatch returns the first group of pattern, unescaped.
func findMatch(t testing.TB, result response, pattern string) string {
	t.Helper()
	groups := regexp.MustCompile(pattern).FindStringSubmatch(result.body)
	if groups == nil {
		t.Fatalf("the body does not match %q", pattern)
	}
	return html.UnescapeString(groups[1])
}

// sendInParallel starts requestCount requests at the same moment and returns their responses.
func sendInParallel(requestCount int, send func(index int) response) []response {
	responses := make([]response, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

func countStatuses(responses []response) map[int]int {
	counts := map[int]int{}
	for _, result := range responses {
		counts[result.status]++
	}
	return counts
}

func requireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func assertEqual[T comparable](t testing.TB, name string, actual, expected T) {
	t.Helper()
	if actual != expected {
		t.Errorf("%s = %v, expected %v", name, actual, expected)
	}
}

func assertStatus(t testing.TB, result response, expected int) {
	t.Helper()
	assertEqual(t, "status", result.status, expected)
}

func assertContains(t testing.TB, result response, texts ...string) {
	t.Helper()
	for _, text := range texts {
		if !strings.Contains(html.UnescapeString(result.body), text) {
			t.Errorf("the body (status %d) lacks %q", result.status, text)
		}
	}
}

func assertOmits(t testing.TB, result response, texts ...string) {
	t.Helper()
	for _, text := range texts {
		if strings.Contains(html.UnescapeString(result.body)+fmt.Sprint(result.header), text) {
			t.Errorf("the response (status %d) contains %q", result.status, text)
		}
	}
}
