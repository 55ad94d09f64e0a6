package api

import (
	"context"

	"treadle/server/internal/account"
	"treadle/server/internal/api/contract"
)

// Register handles POST /auth/register.
func (s *Server) Register(ctx context.Context, request contract.RegisterRequestObject) (contract.RegisterResponseObject, error) {
	session, err := s.Accounts.Register(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return contract.Register201JSONResponse(encodeSession(ctx, session)), nil
}

// Login handles POST /auth/login.
func (s *Server) Login(ctx context.Context, request contract.LoginRequestObject) (contract.LoginResponseObject, error) {
	if err := s.Limiter.Take(ctx, loginByEmailRateLimit, account.NormalizeEmail(request.Body.Email)); err != nil {
		return nil, err
	}
	session, err := s.Accounts.Login(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return contract.Login200JSONResponse(encodeSession(ctx, session)), nil
}

// RequestPasswordReset handles POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request contract.RequestPasswordResetRequestObject) (contract.RequestPasswordResetResponseObject, error) {
	if err := s.Limiter.Take(ctx, resetByEmailRateLimit, account.NormalizeEmail(request.Body.Email)); err != nil {
		return nil, err
	}
	if err := s.Accounts.RequestPasswordReset(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return contract.RequestPasswordReset204Response{}, nil
}

// ConfirmPasswordReset handles POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request contract.ConfirmPasswordResetRequestObject) (contract.ConfirmPasswordResetResponseObject, error) {
	session, err := s.Accounts.ConfirmPasswordReset(ctx, request.Body.Email, request.Body.Code, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return contract.ConfirmPasswordReset200JSONResponse(encodeSession(ctx, session)), nil
}

// GetProfile handles GET /me.
func (s *Server) GetProfile(ctx context.Context, _ contract.GetProfileRequestObject) (contract.GetProfileResponseObject, error) {
	return contract.GetProfile200JSONResponse(encodeUser(ctx, getUser(ctx))), nil
}

// UpdateProfile handles PATCH /me.
func (s *Server) UpdateProfile(ctx context.Context, request contract.UpdateProfileRequestObject) (contract.UpdateProfileResponseObject, error) {
	body := request.Body
	avatarID, err := parseMediaURL("avatarUrl", body.AvatarURL)
	if err != nil {
		return nil, err
	}
	user, err := s.Accounts.UpdateProfile(ctx, getUser(ctx).ID, account.ProfileUpdate{
		DisplayName:            body.DisplayName,
		AvatarID:               avatarID,
		WeightKg:               body.WeightKg,
		StrideCm:               body.StrideCm,
		Units:                  (*string)(body.Units),
		GoalSteps:              body.GoalSteps,
		GoalMinutes:            body.GoalMinutes,
		LeaderboardOptIn:       body.LeaderboardOptIn,
		CommunityRulesAccepted: body.CommunityRulesAccepted,
	})
	if err != nil {
		return nil, err
	}
	return contract.UpdateProfile200JSONResponse(encodeUser(ctx, user)), nil
}

// DeleteAccount handles DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, request contract.DeleteAccountRequestObject) (contract.DeleteAccountResponseObject, error) {
	if err := s.Accounts.Delete(ctx, getUser(ctx), request.Body.Password); err != nil {
		return nil, err
	}
	return contract.DeleteAccount204Response{}, nil
}

func encodeSession(ctx context.Context, session account.Session) contract.AuthSession {
	return contract.AuthSession{Token: session.Token, User: encodeUser(ctx, session.User)}
}

func encodeUser(ctx context.Context, user account.User) contract.User {
	return contract.User{
		ID:                     user.ID,
		Email:                  user.Email,
		DisplayName:            user.DisplayName,
		AvatarURL:              encodeMediaURL(ctx, user.AvatarID),
		WeightKg:               user.WeightKg,
		StrideCm:               user.StrideCm,
		Units:                  contract.Units(user.Units),
		GoalSteps:              user.GoalSteps,
		GoalMinutes:            user.GoalMinutes,
		LeaderboardOptIn:       user.LeaderboardOptIn,
		CommunityRulesAccepted: user.CommunityRulesAccepted,
		CreatedAt:              user.CreatedAt,
		UpdatedAt:              user.UpdatedAt,
	}
}
