package api

import (
	"strings"
	"testing"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func (c client) getMembers(list model.GiftList) openapi.MemberCollection {
	return decodeBody[openapi.MemberCollection](c.sendRequest("GET", "/lists/"+list.ID+"/members", nil).expectStatus(200))
}

func (c client) postInvite(list model.GiftList, email string) response {
	return c.sendRequest("POST", "/lists/"+list.ID+"/invites", object{"email": email})
}

func (c client) getReceivedInvites() []openapi.ReceivedInvite {
	return decodeBody[openapi.ReceivedInviteCollection](c.sendRequest("GET", "/me/invites", nil).expectStatus(200)).Invites
}

func (c client) acceptInvite(token string) response {
	return c.sendRequest("POST", "/invites/"+token+"/accept", nil)
}

func (h *harness) createInvitee(list model.GiftList) (client, model.InviteDetail) {
	invitee := h.createMember()
	return invitee, storetest.CreateInvite(h.t, h.Store, list, invitee.user.Email)
}

func TestInviteeAcceptsAReceivedInviteAndCanAddItems(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitee := owner.createMember()
	owner.postInvite(list, " "+strings.ToUpper(invitee.user.Email)).expectStatus(201)
	invitee.acceptInvite(invitee.getReceivedInvites()[0].Token).expectStatus(200).expectFields(object{"id": list.ID, "role": "comanager"})
	invitee.postItem(list, nil).expectStatus(201)
}

func TestInviteMailIsInTheRecipientsLanguageWithTheLink(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitee := owner.createMember()
	owner.sendRequest("PATCH", "/me", object{"displayName": "Anna"})
	invitee.sendRequest("PATCH", "/me", object{"locale": "pl"})
	owner.postInvite(list, invitee.user.Email).expectStatus(201)
	text := owner.inbox.GetLatestMessage(t, invitee.user.Email).Text
	if !strings.Contains(text, "Anna zaprasza") || !strings.Contains(text, "https://gifts.example/invites/"+invitee.getReceivedInvites()[0].Token) {
		t.Fatalf("mail is not Polish or lacks the link:\n%s", text)
	}
}

func TestInvitingAgainKeepsTheFirstLink(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitee, invite := owner.createInvitee(list)
	owner.postInvite(list, invitee.user.Email).expectStatus(201).expectFields(object{"id": invite.ID})
	invitee.acceptInvite(invite.Token).expectStatus(200)
}

func TestInvitingAMemberIsRejected(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.postInvite(list, owner.user.Email).expectError(409, model.CodeAlreadyMember)
}

func TestInviteIsNotPendingWhenItsMailFails(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.inbox.Stop()
	owner.postInvite(list, storetest.NewEmail()).expectError(502, model.CodeMailFailed)
	assertEqual(t, len(owner.getMembers(list).Invites), 0)
}

func TestFailedResendKeepsTheInvite(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitee, invite := owner.createInvitee(list)
	owner.inbox.Stop()
	owner.postInvite(list, invitee.user.Email).expectError(502, model.CodeMailFailed)
	invitee.acceptInvite(invite.Token).expectStatus(200)
}

func TestUnknownInviteIsRejected(t *testing.T) {
	startServer(t).createMember().acceptInvite("unknown").expectError(404, model.CodeInviteNotFound)
}

func TestInviteIsRejectedForAnotherAccount(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	_, invite := owner.createInvitee(list)
	owner.createMember().acceptInvite(invite.Token).expectError(403, model.CodeInviteWrongAccount)
}

func TestInviteExpiresAfterFourteenDays(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	for ageInDays, expectedStatus := range map[int]int{13: 200, 14: 410} {
		invitee, invite := owner.createInvitee(list)
		owner.db.MustExec(`UPDATE invites SET expires_at = expires_at - INTERVAL ? DAY WHERE id = ?`, ageInDays, invite.ID)
		invitee.acceptInvite(invite.Token).expectStatus(expectedStatus)
	}
}

func TestExpiredInviteIsNotListed(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitee, invite := owner.createInvitee(list)
	owner.db.MustExec(`UPDATE invites SET expires_at = '2020-01-01' WHERE id = ?`, invite.ID)
	assertEqual(t, len(invitee.getReceivedInvites())+len(owner.getMembers(list).Invites), 0)
	invitee.acceptInvite(invite.Token).expectError(410, model.CodeInviteExpired)
}

func TestRevokedInviteIsRejected(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitee, invite := owner.createInvitee(list)
	owner.sendRequest("DELETE", "/lists/"+list.ID+"/invites/"+invite.ID, nil).expectStatus(204)
	invitee.acceptInvite(invite.Token).expectError(410, model.CodeInviteRevoked)
}

func TestCoManagerWhoLeftCannotReuseTheInvite(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitee, invite := owner.createInvitee(list)
	invitee.acceptInvite(invite.Token).expectStatus(200)
	invitee.sendRequest("DELETE", "/lists/"+list.ID+"/members/"+invitee.user.ID, nil).expectStatus(204)
	invitee.acceptInvite(invite.Token).expectError(409, model.CodeInviteAlreadyAccepted)
}

func TestRemovingACoManagerRevokesTheInvitesThatTheySent(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	coManager := owner.addCoManager(list)
	coManager.postInvite(list, storetest.NewEmail()).expectStatus(201)
	owner.sendRequest("DELETE", "/lists/"+list.ID+"/members/"+coManager.user.ID, nil).expectStatus(204)
	assertEqual(t, len(owner.getMembers(list).Invites), 0)
}

func TestParallelAcceptsAdmitAtMostFiveCoManagers(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	invitees, invites := make([]client, 9), make([]model.InviteDetail, 9)
	for index := range invitees {
		invitees[index], invites[index] = owner.createInvitee(list)
	}
	countByStatus := sendInParallel(len(invitees), func(index int) response { return invitees[index].acceptInvite(invites[index].Token) })
	assertEqual(t, countByStatus, map[int]int{200: 5, 409: 4})
}

func TestFullListRejectsNewInvites(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	for range model.MaxCoManagersPerList {
		owner.addCoManager(list)
	}
	owner.postInvite(list, storetest.NewEmail()).expectError(409, model.CodeMemberLimit)
}

func TestMembersAreListedOwnerFirst(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	coManager := owner.addCoManager(list)
	userIDs := mapSlice(coManager.getMembers(list).Members, func(member openapi.Member) string { return member.UserID })
	assertEqual(t, userIDs, []string{owner.user.ID, coManager.user.ID})
}

func TestCoManagerCannotDeleteTheList(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.addCoManager(list).sendRequest("DELETE", "/lists/"+list.ID, nil).expectError(403, model.CodeForbidden)
}

func TestNobodyCanRemoveTheOwner(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	for _, member := range []client{owner, owner.addCoManager(list)} {
		member.sendRequest("DELETE", "/lists/"+list.ID+"/members/"+owner.user.ID, nil).expectError(403, model.CodeForbidden)
	}
}
