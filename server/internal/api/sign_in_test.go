package api

import (
	"regexp"
	"strings"
	"testing"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

var codeLinePattern = regexp.MustCompile(`(?m)^\d{6}\r?$`)

func (c client) readSignInCode(email string) string {
	return strings.TrimSpace(codeLinePattern.FindString(c.inbox.GetLatestMessage(c.t, email).Text))
}

func (c client) requestCode(email string) string {
	c.t.Helper()
	c.sendRequest("POST", "/auth/code", object{"email": email}).expectStatus(204)
	return c.readSignInCode(email)
}

func (c client) verifyCode(email, code string) response {
	return c.sendRequest("POST", "/auth/verify", object{"email": email, "code": code})
}

func (c client) signIn(email string) client {
	session := decodeBody[openapi.Session](c.verifyCode(email, c.requestCode(email)).expectStatus(200))
	return c.createClientWithToken(model.User{ID: session.User.ID}, session.Token)
}

// complementDigits returns a code that differs from code in every digit.
func complementDigits(code string) string {
	return strings.Map(func(digit rune) rune { return '9' - digit + '0' }, code)
}

func TestSignInAcceptsEmailAndCodeAsPeopleTypeThem(t *testing.T) {
	caller, email := startServer(t).createSignedOutClient(), storetest.NewEmail()
	caller.sendRequest("POST", "/auth/code", object{"email": " " + strings.ToUpper(email) + " "}).expectStatus(204)
	code := caller.readSignInCode(email)
	session := decodeBody[openapi.Session](caller.verifyCode(strings.ToUpper(email), code[:3]+" "+code[3:]).expectStatus(200))
	caller.createClientWithToken(model.User{}, session.Token).sendRequest("GET", "/me", nil).expectFields(object{"email": email})
}

func TestNewAccountTakesTheLocaleOfItsCodeRequest(t *testing.T) {
	caller, email := startServer(t).createSignedOutClient(), storetest.NewEmail()
	caller.sendRequest("POST", "/auth/code", object{"email": email, "locale": "pl"}).expectStatus(204)
	assertEqual(t, decodeBody[openapi.Session](caller.verifyCode(email, caller.readSignInCode(email))).User.Locale, "pl")
}

func TestSignInMailDefaultsToTheAccountLocale(t *testing.T) {
	member := startServer(t).createMember()
	member.requestCode(member.user.Email)
	assertEqual(t, strings.Contains(member.inbox.GetLatestMessage(t, member.user.Email).Text, "Your sign-in code"), true)
}

func TestSignInReturnsTheExistingAccount(t *testing.T) {
	member := startServer(t).createMember()
	assertEqual(t, member.signIn(member.user.Email).user.ID, member.user.ID)
}

func TestAddressesThatDifferByAnAccentAreDifferentAccounts(t *testing.T) {
	server, suffix := startServer(t), storetest.NewEmail()
	plain := must(server.Store.FindOrCreateUser(t.Context(), "jon"+suffix, model.LocaleIcelandic))
	accented := must(server.Store.FindOrCreateUser(t.Context(), "jón"+suffix, model.LocaleIcelandic))
	assertEqual(t, plain.ID == accented.ID, false)
}

func TestCodeIsSingleUseUnderParallelRequests(t *testing.T) {
	caller, email := startServer(t).createSignedOutClient(), storetest.NewEmail()
	code := caller.requestCode(email)
	assertEqual(t, sendInParallel(10, func(int) response { return caller.verifyCode(email, code) }), map[int]int{200: 1, 401: 9})
}

func TestCodeIsInvalidatedByTheFifthFailure(t *testing.T) {
	caller := startServer(t).createSignedOutClient()
	for failureCount, expectedStatus := range map[int]int{4: 200, 5: 401} {
		email := storetest.NewEmail()
		code := caller.requestCode(email)
		sendInParallel(failureCount, func(int) response {
			return caller.verifyCode(email, complementDigits(code)).expectError(401, model.CodeInvalidCode)
		})
		caller.verifyCode(email, code).expectStatus(expectedStatus)
	}
}

func TestExpiredCodeIsRejected(t *testing.T) {
	caller, email := startServer(t).createSignedOutClient(), storetest.NewEmail()
	code := caller.requestCode(email)
	caller.db.MustExec(`UPDATE sign_in_codes SET expires_at = expires_at - INTERVAL 10 MINUTE WHERE email = ?`, email)
	caller.verifyCode(email, code).expectError(401, model.CodeInvalidCode)
}

func TestCodeStaysValidAfterAResend(t *testing.T) {
	caller, email := startServer(t).createSignedOutClient(), storetest.NewEmail()
	firstCode := caller.requestCode(email)
	caller.requestCode(email)
	caller.verifyCode(email, firstCode).expectStatus(200)
}

func TestCodeOfAnotherAddressIsRejected(t *testing.T) {
	caller := startServer(t).createSignedOutClient()
	caller.verifyCode(storetest.NewEmail(), caller.requestCode(storetest.NewEmail())).expectError(401, model.CodeInvalidCode)
}

func TestCodeRequestFailsWhenSMTPIsDown(t *testing.T) {
	caller := startServer(t).createSignedOutClient()
	caller.inbox.Stop()
	caller.sendRequest("POST", "/auth/code", object{"email": storetest.NewEmail()}).expectError(502, model.CodeMailFailed)
}

func TestSignOutEndsOnlyTheCallersSession(t *testing.T) {
	phone := startServer(t).createMember()
	tablet := phone.signIn(phone.user.Email)
	phone.sendRequest("POST", "/auth/sign-out", nil).expectStatus(204)
	phone.sendRequest("GET", "/me", nil).expectError(401, model.CodeUnauthorized)
	tablet.sendRequest("GET", "/me", nil).expectStatus(200)
}
