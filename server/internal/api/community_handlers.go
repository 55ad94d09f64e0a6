package api

import (
	"cmp"
	"context"

	"treadle/server/internal/api/contract"
	"treadle/server/internal/community"
)

// defaultDisplayName is what others see of a user who has not set a name.
const defaultDisplayName = "Walker"

// ListPosts handles GET /posts.
func (s *Server) ListPosts(ctx context.Context, request contract.ListPostsRequestObject) (contract.ListPostsResponseObject, error) {
	cursor, limit := getOrDefault(request.Params.Cursor, ""), getOrDefault(request.Params.Limit, defaultPageSize)
	items, nextCursor, err := s.Community.ListFeed(ctx, getUser(ctx).ID, cursor, limit)
	if err != nil {
		return nil, err
	}
	return contract.ListPosts200JSONResponse{
		Posts:      mapSlice(items, func(item community.FeedItem) contract.Post { return encodePost(ctx, item) }),
		NextCursor: omitIfEmpty(nextCursor),
	}, nil
}

// CreatePost handles POST /posts.
func (s *Server) CreatePost(ctx context.Context, request contract.CreatePostRequestObject) (contract.CreatePostResponseObject, error) {
	imageID, err := parseMediaURL("imageUrl", request.Body.ImageURL)
	if err != nil {
		return nil, err
	}
	input := community.NewPost{ID: request.Body.ID.String(), Text: request.Body.Text, ImageID: getOrDefault(imageID, "")}
	item, err := s.Community.CreatePost(ctx, getUser(ctx).ID, input)
	if err != nil {
		return nil, err
	}
	return contract.CreatePost201JSONResponse(encodePost(ctx, item)), nil
}

// DeletePost handles DELETE /posts/{id}.
func (s *Server) DeletePost(ctx context.Context, request contract.DeletePostRequestObject) (contract.DeletePostResponseObject, error) {
	if err := s.Community.DeletePost(ctx, getUser(ctx).ID, request.ID.String()); err != nil {
		return nil, err
	}
	return contract.DeletePost204Response{}, nil
}

// LikePost handles POST /posts/{id}/like.
func (s *Server) LikePost(ctx context.Context, request contract.LikePostRequestObject) (contract.LikePostResponseObject, error) {
	likeCount, err := s.Community.LikePost(ctx, getUser(ctx).ID, request.ID.String())
	if err != nil {
		return nil, err
	}
	return contract.LikePost200JSONResponse{LikeCount: likeCount, LikedByMe: true}, nil
}

// UnlikePost handles DELETE /posts/{id}/like.
func (s *Server) UnlikePost(ctx context.Context, request contract.UnlikePostRequestObject) (contract.UnlikePostResponseObject, error) {
	likeCount, err := s.Community.UnlikePost(ctx, getUser(ctx).ID, request.ID.String())
	if err != nil {
		return nil, err
	}
	return contract.UnlikePost200JSONResponse{LikeCount: likeCount, LikedByMe: false}, nil
}

// ReportPost handles POST /posts/{id}/report.
func (s *Server) ReportPost(ctx context.Context, request contract.ReportPostRequestObject) (contract.ReportPostResponseObject, error) {
	if err := s.Community.ReportPost(ctx, getUser(ctx).ID, request.ID.String()); err != nil {
		return nil, err
	}
	return contract.ReportPost204Response{}, nil
}

// ListBlockedUsers handles GET /blocks.
func (s *Server) ListBlockedUsers(ctx context.Context, _ contract.ListBlockedUsersRequestObject) (contract.ListBlockedUsersResponseObject, error) {
	users, err := s.Community.ListBlockedUsers(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	encodeBlockedUser := func(user community.BlockedUser) contract.BlockedUser {
		return contract.BlockedUser{ID: user.ID, DisplayName: cmp.Or(user.DisplayName, defaultDisplayName), AvatarURL: encodeMediaURL(ctx, user.AvatarID)}
	}
	return contract.ListBlockedUsers200JSONResponse{Users: mapSlice(users, encodeBlockedUser)}, nil
}

// BlockUser handles PUT /blocks/{id}.
func (s *Server) BlockUser(ctx context.Context, request contract.BlockUserRequestObject) (contract.BlockUserResponseObject, error) {
	if err := s.Community.BlockUser(ctx, getUser(ctx).ID, request.ID.String()); err != nil {
		return nil, err
	}
	return contract.BlockUser204Response{}, nil
}

// UnblockUser handles DELETE /blocks/{id}.
func (s *Server) UnblockUser(ctx context.Context, request contract.UnblockUserRequestObject) (contract.UnblockUserResponseObject, error) {
	if err := s.Community.UnblockUser(ctx, getUser(ctx).ID, request.ID.String()); err != nil {
		return nil, err
	}
	return contract.UnblockUser204Response{}, nil
}

func encodePost(ctx context.Context, item community.FeedItem) contract.Post {
	return contract.Post{
		ID:              item.ID,
		AuthorID:        item.AuthorID,
		AuthorName:      cmp.Or(item.AuthorName, defaultDisplayName),
		AuthorAvatarURL: encodeMediaURL(ctx, item.AuthorAvatarID),
		Text:            item.Text,
		ImageURL:        encodeMediaURL(ctx, item.ImageID),
		LikeCount:       item.LikeCount,
		LikedByMe:       item.IsLiked,
		Reported:        item.IsHidden,
		CreatedAt:       item.CreatedAt,
	}
}
