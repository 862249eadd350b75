package api

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

func (c client) getIdeas(query string) []openapi.Idea {
	return decodeBody[openapi.IdeaCollection](c.sendRequest("GET", "/ideas"+query, nil).expectStatus(200)).Ideas
}

func TestUploadedImageIsPublicAndImmutable(t *testing.T) {
	server := startServer(t)
	imageKey := server.createMember().uploadImage()
	for _, query := range []string{"", "?variant=thumbnail"} {
		header := server.createSignedOutClient().sendRequest("GET", "/media/"+imageKey+query, nil).expectStatus(200).header
		assertEqual(t, header.Get("Content-Type")+"; "+header.Get("Cache-Control"), "image/jpeg; public, max-age=31536000, immutable")
	}
}

func TestUploadRejectsAFileThatIsNoJPEG(t *testing.T) {
	startServer(t).createMember().sendRequest("POST", "/media", encodeUpload("file", []byte("<svg/>"))).expectError(400, model.CodeInvalidImage)
}

func TestUploadRequiresTheFilePart(t *testing.T) {
	startServer(t).createMember().sendRequest("POST", "/media", encodeUpload("photo", encodeJPEG())).expectFieldError("file", model.FieldRequired)
}

func TestUploadRejectsABodyWithoutItsClosingBoundary(t *testing.T) {
	upload := encodeUpload("file", encodeJPEG())
	upload.content = upload.content[:len(upload.content)-100]
	startServer(t).createMember().sendRequest("POST", "/media", upload).expectError(400, model.CodeInvalidRequest)
}

func TestPreviewLinkReturnsTheProduct(t *testing.T) {
	shop := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(w, `<html><head><meta property="og:title" content="Teapot"><meta property="og:site_name" content="Shop">
			<meta property="product:price:amount" content="12990"><meta property="product:price:currency" content="ISK">`)
	}))
	defer shop.Close()
	startServer(t).createMember().sendRequest("POST", "/links/preview", object{"url": shop.URL + "/teapot?utm_source=x"}).
		expectFields(object{"url": shop.URL + "/teapot", "name": "Teapot", "shop": "Shop", "priceIsk": 12990, "imageKey": nil})
}

func TestPreviewLinkReturnsOnlyTheURLOfAnUnreadablePage(t *testing.T) {
	member := startServer(t).createMember()
	url := member.url + "/missing"
	member.sendRequest("POST", "/links/preview", object{"url": url}).expectStatus(200).expectFields(object{"url": url, "name": nil})
}

func TestPreviewLinkRejectsAScriptURL(t *testing.T) {
	startServer(t).createMember().sendRequest("POST", "/links/preview", object{"url": "javascript:alert(1)"}).expectFieldError("url", model.FieldInvalid)
}

func TestKnownBarcodeReturnsItsGTIN14(t *testing.T) {
	startServer(t).createMember().sendRequest("GET", "/barcode/5702016368277", nil).expectFields(object{"barcode": "05702016368277"})
}

func TestUnknownBarcodeIsNotFound(t *testing.T) {
	startServer(t).createMember().sendRequest("GET", "/barcode/96385074", nil).expectError(404, model.CodeNotFound)
}

func TestIdeasFollowTheFilters(t *testing.T) {
	ideas := startServer(t).createMember().getIdeas("?occasion=birthday&age=6-9&price=0-5000")
	assertEqual(t, len(ideas) > 0, true)
	for _, idea := range ideas {
		if idea.PriceISK > 5000 || idea.AgeMin > 9 || idea.AgeMax < 6 {
			t.Errorf("idea does not match the filters: %+v", idea)
		}
	}
}

func TestIdeasRejectAnUnknownBand(t *testing.T) {
	startServer(t).createMember().sendRequest("GET", "/ideas?price=cheap", nil).expectFieldError("price", model.FieldInvalid)
}

func TestIdeaImageURLIsServed(t *testing.T) {
	member := startServer(t).createMember()
	member.sendRequest("GET", strings.TrimPrefix(member.getIdeas("")[0].ImageURL, "https://gifts.example"), nil).expectStatus(200)
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	member := startServer(t).createMember()
	member.header.Set("Accept-Encoding", "gzip")
	assertEqual(t, member.sendRequest("GET", "/ideas", nil).header.Get("Content-Encoding"), "gzip")
}
