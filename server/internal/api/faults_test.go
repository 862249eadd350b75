package api

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
	"oskastund/server/internal/store/storetest"
)

// startTCPProxy forwards connections to target until the returned function closes them all.
func startTCPProxy(t *testing.T, target string) (address string, stop func()) {
	listener := must(net.Listen("tcp", "127.0.0.1:0"))
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		for {
			downstream, err := listener.Accept()
			if err != nil {
				return
			}
			upstream := must(net.Dial("tcp", target))
			defer downstream.Close()
			defer upstream.Close()
			go func() { _, _ = io.Copy(upstream, downstream); upstream.Close() }()
			go func() { _, _ = io.Copy(downstream, upstream) }()
		}
	}()
	stop = func() { listener.Close(); <-stopped }
	t.Cleanup(stop)
	return listener.Addr().String(), stop
}

// sendPartialBody declares a longer body than it sends, and returns the response status.
func sendPartialBody(server *harness, afterWrite func(connection *net.TCPConn)) int {
	connection := must(net.Dial("tcp", strings.TrimPrefix(server.url, "http://"))).(*net.TCPConn)
	defer connection.Close()
	fmt.Fprint(connection, "POST /auth/code HTTP/1.1\r\nHost: gifts.example\r\nContent-Length: 100\r\n\r\n{\"email\":")
	afterWrite(connection)
	result, err := http.ReadResponse(bufio.NewReader(connection), nil)
	if err != nil {
		server.t.Fatal(err)
	}
	defer result.Body.Close()
	return result.StatusCode
}

func TestUnreachableDatabaseIsUnavailableAndNotUnauthorized(t *testing.T) {
	databaseURL := must(url.Parse(storetest.GetSharedURL(t)))
	proxyAddress, stopProxy := startTCPProxy(t, must(store.ParseDatabaseURL(databaseURL.String())).Addr)
	databaseURL.Host = proxyAddress
	member := startServerOn(t, databaseURL.String()).createMember()
	stopProxy()
	member.sendRequest("GET", "/lists", nil).expectError(503, model.CodeUnavailable)
}

func TestUploadIsUnavailableWhenTheMediaDirectoryIsUnwritable(t *testing.T) {
	member := startServer(t).createMember()
	// A file in the directory's place stops root too, which permissions would not.
	must(0, os.RemoveAll(member.mediaDirectory))
	must(0, os.WriteFile(member.mediaDirectory, nil, 0o600))
	member.sendRequest("POST", "/media", encodeUpload("file", encodeJPEG())).expectError(503, model.CodeUnavailable)
}

func TestPanicIsAnInternalErrorWithoutDetails(t *testing.T) {
	member := startServer(t).createMember()
	member.Catalog = nil
	member.sendRequest("GET", "/ideas", nil).expectError(500, model.CodeInternal).
		expectFields(object{"message": "the server failed to handle the request"})
}

func TestMalformedJSONIsAnInvalidRequest(t *testing.T) {
	member := startServer(t).createMember()
	for _, content := range []string{"", `{"title":`, "[]"} {
		member.sendRequest("POST", "/lists", rawBody{"application/json", []byte(content)}).expectError(400, model.CodeInvalidRequest)
	}
}

func TestTruncatedBodyIsARequestTimeout(t *testing.T) {
	assertEqual(t, sendPartialBody(startServer(t), func(connection *net.TCPConn) { must(0, connection.CloseWrite()) }), 408)
}

func TestStalledBodyIsARequestTimeout(t *testing.T) {
	server := startServer(t)
	server.policies["POST /auth/code"] = routePolicy{isPublic: true, timeout: 20 * time.Millisecond}
	assertEqual(t, sendPartialBody(server, func(*net.TCPConn) {}), 408)
}
