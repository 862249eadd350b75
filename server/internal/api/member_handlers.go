package api

import (
	"context"
	"errors"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

// GetMembers returns the members and pending invites of a list.
func (s *Server) GetMembers(ctx context.Context, request openapi.GetMembersRequestObject) (openapi.GetMembersResponseObject, error) {
	members, invites, err := s.Store.FindMembers(ctx, request.ListID, getUserID(ctx))
	return openapi.GetMembers200JSONResponse{Members: mapSlice(members, toMemberResponse), Invites: mapSlice(invites, toInviteResponse)}, err
}

// RemoveMember removes a co-manager, who may be the caller.
func (s *Server) RemoveMember(ctx context.Context, request openapi.RemoveMemberRequestObject) (openapi.RemoveMemberResponseObject, error) {
	return openapi.RemoveMember204Response{}, s.Store.RemoveMember(ctx, request.ListID, request.UserID, getUserID(ctx))
}

// CreateInvite mails an invite. A new invite whose mail fails is revoked, so that it does not appear as sent.
func (s *Server) CreateInvite(ctx context.Context, request openapi.CreateInviteRequestObject) (openapi.CreateInviteResponseObject, error) {
	userID := getUserID(ctx)
	if err := s.Store.CheckMembership(ctx, request.ListID, userID); err != nil {
		return nil, err
	}
	email, err := model.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := checkRateLimit(s.limiters.invitesByRecipient, email); err != nil {
		return nil, err
	}
	invite, isNew, err := s.Store.CreateInvite(ctx, request.ListID, userID, email)
	if err != nil {
		return nil, err
	}
	err = s.Mail.SendInvite(ctx, invite, invite.URL(s.PublicURL))
	if err != nil && isNew {
		err = errors.Join(err, s.Store.RevokeInvite(context.WithoutCancel(ctx), invite.ListID, invite.ID, userID))
	}
	return openapi.CreateInvite201JSONResponse(toInviteResponse(invite.Invite)), err
}

// RevokeInvite makes a pending invite unusable.
func (s *Server) RevokeInvite(ctx context.Context, request openapi.RevokeInviteRequestObject) (openapi.RevokeInviteResponseObject, error) {
	return openapi.RevokeInvite204Response{}, s.Store.RevokeInvite(ctx, request.ListID, request.InviteID, getUserID(ctx))
}

// GetReceivedInvites returns the pending invites to the caller's address.
func (s *Server) GetReceivedInvites(ctx context.Context, _ openapi.GetReceivedInvitesRequestObject) (openapi.GetReceivedInvitesResponseObject, error) {
	invites, err := s.Store.FindReceivedInvites(ctx, getSession(ctx).user.Email)
	return openapi.GetReceivedInvites200JSONResponse{Invites: mapSlice(invites, toReceivedInviteResponse)}, err
}

// AcceptInvite makes the caller a co-manager.
func (s *Server) AcceptInvite(ctx context.Context, request openapi.AcceptInviteRequestObject) (openapi.AcceptInviteResponseObject, error) {
	listID, err := s.Store.AcceptInvite(ctx, request.Token, getSession(ctx).user)
	if err != nil {
		return nil, err
	}
	detail, err := s.loadListDetail(ctx, listID)
	return openapi.AcceptInvite200JSONResponse{GiftListDetailJSONResponse: detail}, err
}
