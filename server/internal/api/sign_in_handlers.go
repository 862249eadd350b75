package api

import (
	"context"
	"errors"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

// RequestSignInCode mails a code. It responds the same whether or not the account exists.
func (s *Server) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	email, err := model.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	language, err := s.resolveSignInLocale(ctx, email, (*model.Locale)(request.Body.Locale))
	if err != nil {
		return nil, err
	}
	if err := checkRateLimit(s.limiters.codeRequestsByEmail, email); err != nil {
		return nil, err
	}
	code := model.NewSignInCode()
	if err := s.Store.CreateSignInCode(ctx, email, s.computeCodeMAC(email, code), language); err != nil {
		return nil, err
	}
	return openapi.RequestSignInCode204Response{}, s.Mail.SendSignInCode(ctx, email, language, code)
}

// VerifySignInCode exchanges a code for a session.
func (s *Server) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	email, err := model.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	code, isValid := model.ParseSignInCode(request.Body.Code)
	if !isValid {
		return nil, model.ErrInvalidCode
	}
	language, err := s.Store.ConsumeSignInCode(ctx, email, s.computeCodeMAC(email, code))
	if err != nil {
		return nil, err
	}
	user, err := s.Store.FindOrCreateUser(ctx, email, language)
	if err != nil {
		return nil, err
	}
	sessionID, err := s.Store.CreateSession(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	token, err := s.Signer.SignSession(sessionID)
	return openapi.VerifySignInCode200JSONResponse{Token: token, User: toUserResponse(user)}, err
}

// SignOut ends the caller's session.
func (s *Server) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, s.Store.DeleteSession(ctx, getSession(ctx).id)
}

// resolveSignInLocale returns the requested locale, or else the account's, or else Icelandic.
func (s *Server) resolveSignInLocale(ctx context.Context, email string, requested *model.Locale) (model.Locale, error) {
	if requested != nil {
		if !requested.IsValid() {
			return "", model.NewFieldError("locale", model.FieldInvalid)
		}
		return *requested, nil
	}
	user, err := s.Store.FindUserByEmail(ctx, email)
	if errors.Is(err, model.ErrNotFound) {
		return model.LocaleIcelandic, nil
	}
	return user.Locale, err
}

func (s *Server) computeCodeMAC(email, code string) string {
	return s.Signer.ComputeMAC("sign-in-code", email, code)
}
