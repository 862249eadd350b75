package api

import (
	"bytes"
	"encoding/json"
	"image"
	"image/jpeg"
	"io"
	"log/slog"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/google/go-cmp/cmp"
	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/auth"
	"oskastund/server/internal/catalog"
	"oskastund/server/internal/clientip"
	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/mail"
	"oskastund/server/internal/mail/mailtest"
	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func TestMain(m *testing.M) { storetest.Main(m) }

type object = map[string]any

// harness is a Server on loopback with real MySQL, SMTP and media storage.
type harness struct {
	*Server
	t              testing.TB
	url            string
	db             *sqlx.DB
	inbox          *mailtest.Inbox
	mediaDirectory string
}

func startServer(t testing.TB) *harness {
	t.Helper()
	return startServerOn(t, storetest.GetSharedURL(t))
}

func startServerOn(t testing.TB, databaseURL string) *harness {
	t.Helper()
	database := storetest.OpenURL(t, databaseURL)
	inbox := mailtest.StartInbox(t)
	logger := slog.New(slog.NewTextHandler(t.Output(), nil))
	loopback := []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	mediaDirectory := t.TempDir()
	library := must(media.NewLibrary(mediaDirectory, catalog.Illustrations()))
	server := must(NewServer(Options{
		Store:        database,
		Signer:       auth.NewSigner(model.NewID()),
		Mail:         must(mail.NewSender(inbox.Settings)),
		Media:        library,
		LinkPreviews: linkpreview.NewService(linkpreview.NewFetcher(library, loopback), database, logger),
		Catalog:      must(catalog.New(database)),
		ClientIP:     clientip.Resolver{TrustedProxies: loopback},
		Logger:       logger,
		PublicURL:    "https://gifts.example",
	}))
	router := chi.NewRouter()
	server.Routes(router)
	httpServer := httptest.NewServer(router)
	t.Cleanup(httpServer.Close)
	return &harness{Server: server, t: t, url: httpServer.URL, db: storetest.Connect(t, databaseURL), inbox: inbox, mediaDirectory: mediaDirectory}
}

func must[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

// client sends requests as one caller.
type client struct {
	*harness
	user   model.User
	header http.Header
}

func (h *harness) createSignedOutClient() client { return client{harness: h, header: http.Header{}} }

func (h *harness) createClientWithToken(user model.User, token string) client {
	return client{harness: h, user: user, header: http.Header{"Authorization": {"Bearer " + token}}}
}

func (h *harness) createMember() client {
	user := storetest.CreateUser(h.t, h.Store)
	return h.createClientWithToken(user, must(h.Signer.SignSession(must(h.Store.CreateSession(h.t.Context(), user.ID)))))
}

func (h *harness) addCoManager(list model.GiftList) client {
	coManager := h.createMember()
	storetest.AddCoManager(h.t, h.Store, list, coManager.user)
	return coManager
}

func (h *harness) createOwnerWithList() (client, model.GiftList) {
	owner := h.createMember()
	return owner, storetest.CreateList(h.t, h.Store, model.GiftList{OwnerID: owner.user.ID})
}

func (h *harness) createItem(list model.GiftList, item model.Item) model.Item {
	return storetest.CreateItem(h.t, h.Store, list, item)
}

func (h *harness) reserveItem(item model.Item, quantity int) {
	h.t.Helper()
	reservation := model.Reservation{
		ID: model.NewID(), ListID: item.ListID, ItemID: item.ID, Quantity: quantity,
		GuestName: "Secret Guest", Message: new("Secret message"), GuestTokenHash: model.NewID(),
	}
	if err := h.Store.ReserveItem(h.t.Context(), reservation); err != nil {
		h.t.Fatal(err)
	}
}

func (h *harness) countRows(tableAndCondition string, arguments ...any) (rowCount int) {
	h.t.Helper()
	if err := h.db.Get(&rowCount, `SELECT COUNT(*) FROM `+tableAndCondition, arguments...); err != nil {
		h.t.Fatal(err)
	}
	return rowCount
}

// rawBody is sent as is, where any other body is encoded as JSON.
type rawBody struct {
	contentType string
	content     []byte
}

func encodeUpload(fieldName string, content []byte) rawBody {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	must(must(writer.CreateFormFile(fieldName, "photo.jpg")).Write(content))
	writer.Close()
	return rawBody{contentType: writer.FormDataContentType(), content: buffer.Bytes()}
}

func encodeJPEG() []byte {
	var buffer bytes.Buffer
	return must(&buffer, jpeg.Encode(&buffer, image.NewRGBA(image.Rect(0, 0, 8, 8)), nil)).Bytes()
}

func (c client) sendRequest(method, path string, body any) response {
	raw, isRaw := body.(rawBody)
	if !isRaw && body != nil {
		raw = rawBody{contentType: "application/json", content: must(json.Marshal(body))}
	}
	request := must(http.NewRequest(method, c.url+path, bytes.NewReader(raw.content)))
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", raw.contentType)
	result, err := http.DefaultClient.Do(request)
	if err != nil {
		panic(err)
	}
	defer result.Body.Close()
	return response{t: c.t, request: method + " " + path, status: result.StatusCode, header: result.Header, body: must(io.ReadAll(result.Body))}
}

func (c client) getList(listID string) openapi.GiftListDetail {
	c.t.Helper()
	return decodeBody[openapi.GiftListDetail](c.sendRequest("GET", "/lists/"+listID, nil).expectStatus(200))
}

func (c client) uploadImage() string {
	c.t.Helper()
	return decodeBody[openapi.UploadedImage](c.sendRequest("POST", "/media", encodeUpload("file", encodeJPEG())).expectStatus(201)).ImageKey
}

func buildItemPath(item model.Item) string { return "/lists/" + item.ListID + "/items/" + item.ID }

type response struct {
	t       testing.TB
	request string
	status  int
	header  http.Header
	body    []byte
}

func (r response) expectStatus(status int) response {
	r.t.Helper()
	if r.status != status {
		r.t.Errorf("%s: got %d %.300s, expected %d", r.request, r.status, r.body, status)
	}
	return r
}

func (r response) expectError(status int, code model.ErrorCode) response {
	r.t.Helper()
	return r.expectStatus(status).expectFields(object{"code": code})
}

func (r response) expectFieldError(field string, problem model.FieldProblem) {
	r.t.Helper()
	r.expectError(400, model.CodeValidationFailed).expectFields(object{"fields": object{field: problem}})
}

// expectFields compares the given top-level fields of the body as JSON values.
func (r response) expectFields(fields object) response {
	r.t.Helper()
	actual := decodeBody[object](r)
	for name, expected := range decodeBody[object](response{t: r.t, body: must(json.Marshal(fields))}) {
		if difference := cmp.Diff(expected, actual[name]); difference != "" {
			r.t.Errorf("%s: field %s differs (-expected +actual):\n%s", r.request, name, difference)
		}
	}
	return r
}

func decodeBody[T any](r response) (value T) {
	r.t.Helper()
	if err := json.Unmarshal(r.body, &value); err != nil {
		r.t.Errorf("%s: cannot decode %.300q: %v", r.request, r.body, err)
	}
	return value
}

func assertEqual[T any](t testing.TB, actual, expected T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("values differ (-expected +actual):\n%s", difference)
	}
}

// sendInParallel returns how many of the responses had each status.
func sendInParallel(requestCount int, send func(index int) response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
