package api

import (
	"context"
	"errors"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

// GetAccount returns the caller's account.
func (s *Server) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	return openapi.GetAccount200JSONResponse{UserJSONResponse: openapi.UserJSONResponse(toUserResponse(getSession(ctx).user))}, nil
}

// UpdateAccount changes the given fields of the caller's account.
func (s *Server) UpdateAccount(ctx context.Context, request openapi.UpdateAccountRequestObject) (openapi.UpdateAccountResponseObject, error) {
	user, err := s.Store.UpdateUser(ctx, getUserID(ctx), func(user *model.User) {
		assignIfPresent(&user.DisplayName, request.Body.DisplayName)
		assignIfPresent(&user.Locale, (*model.Locale)(request.Body.Locale))
	})
	return openapi.UpdateAccount200JSONResponse{UserJSONResponse: openapi.UserJSONResponse(toUserResponse(user))}, err
}

// DeleteAccount deletes the caller's account, and the images that only its lists used.
func (s *Server) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	imageKeys, err := s.Store.DeleteUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	// The account is gone either way, and the daily clean-up deletes the images that remain.
	if err := s.deleteUnreferencedImages(context.WithoutCancel(ctx), imageKeys); err != nil {
		s.Logger.Error("images of a deleted account remain", "error", err)
	}
	return openapi.DeleteAccount204Response{}, nil
}

func (s *Server) deleteUnreferencedImages(ctx context.Context, imageKeys []string) error {
	unreferencedKeys, err := s.Store.FilterUnreferencedImageKeys(ctx, imageKeys)
	for _, imageKey := range unreferencedKeys {
		err = errors.Join(err, s.Media.Delete(imageKey))
	}
	return err
}
