package api

import (
	"time"

	"github.com/oapi-codegen/nullable"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

// mapSlice never returns nil, so that an empty collection is encoded as [].
func mapSlice[From, To any](values []From, convert func(From) To) []To {
	results := make([]To, len(values))
	for index, value := range values {
		results[index] = convert(value)
	}
	return results
}

func toDateResponse(date *time.Time) nullable.Nullable[string] {
	if date == nil {
		return nullable.NewNullNullable[string]()
	}
	return nullable.NewNullableWithValue(date.Format(time.DateOnly))
}

func toUserResponse(user model.User) openapi.User {
	return openapi.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Locale:      openapi.Locale(user.Locale),
		CreatedAt:   user.CreatedAt,
	}
}

func (s *Server) toListResponse(list model.MemberList) openapi.GiftList {
	return openapi.GiftList{
		ID:            list.ID,
		OwnerID:       list.OwnerID,
		Title:         list.Title,
		Greeting:      toNullable(list.Greeting),
		Occasion:      openapi.Occasion(list.Occasion),
		EventDate:     toDateResponse(list.EventDate),
		Theme:         openapi.Theme(list.Theme),
		GuestLocale:   openapi.Locale(list.GuestLocale),
		Slug:          list.Slug,
		ShareURL:      list.ShareURL(s.PublicURL),
		Role:          openapi.Role(list.Role),
		HasPassword:   list.PasswordHash != nil,
		BankAccount:   toNullable(list.BankAccount),
		BankKennitala: toNullable(list.BankKennitala),
		BankNote:      toNullable(list.BankNote),
		Status:        openapi.ListStatus(list.Status),
		Progress: openapi.Progress{
			ReservedUnits:   list.ReservedUnits,
			TotalUnits:      list.TotalUnits,
			ReservedPercent: list.ReservedPercent(),
		},
		CreatedAt: list.CreatedAt,
		UpdatedAt: list.UpdatedAt,
	}
}

func (s *Server) toListDetailResponse(detail model.MemberListDetail) openapi.GiftListDetail {
	list := s.toListResponse(detail.MemberList)
	return openapi.GiftListDetail{
		ID:            list.ID,
		OwnerID:       list.OwnerID,
		Title:         list.Title,
		Greeting:      list.Greeting,
		Occasion:      list.Occasion,
		EventDate:     list.EventDate,
		Theme:         list.Theme,
		GuestLocale:   list.GuestLocale,
		Slug:          list.Slug,
		ShareURL:      list.ShareURL,
		Role:          list.Role,
		HasPassword:   list.HasPassword,
		BankAccount:   list.BankAccount,
		BankKennitala: list.BankKennitala,
		BankNote:      list.BankNote,
		Status:        list.Status,
		Progress:      list.Progress,
		CreatedAt:     list.CreatedAt,
		UpdatedAt:     list.UpdatedAt,
		Items:         mapSlice(detail.Items, toItemResponse),
	}
}

func toItemResponse(item model.Item) openapi.Item {
	return openapi.Item{
		ID:               item.ID,
		ListID:           item.ListID,
		Name:             item.Name,
		URL:              toNullable(item.URL),
		Shop:             toNullable(item.Shop),
		PriceISK:         toNullable(item.PriceISK),
		IsPriceEstimated: item.IsPriceEstimated,
		ImageKey:         toNullable(item.ImageKey),
		Barcode:          toNullable(item.Barcode),
		Quantity:         item.Quantity,
		Favourite:        item.Favourite,
		Note:             toNullable(item.Note),
		SortIndex:        item.SortIndex,
		Source:           openapi.ItemSource(item.Source),
		IdeaID:           toNullable(item.IdeaID),
		CreatedAt:        item.CreatedAt,
	}
}

func toMemberResponse(member model.Member) openapi.Member {
	return openapi.Member{
		UserID:      member.UserID,
		Email:       member.Email,
		DisplayName: member.DisplayName,
		Role:        openapi.Role(member.Role),
		AddedAt:     member.AddedAt,
	}
}

func toInviteResponse(invite model.Invite) openapi.Invite {
	return openapi.Invite{
		ID:        invite.ID,
		ListID:    invite.ListID,
		Email:     invite.Email,
		Status:    openapi.InviteStatus(invite.Status),
		ExpiresAt: invite.ExpiresAt,
	}
}

func toReceivedInviteResponse(invite model.InviteDetail) openapi.ReceivedInvite {
	return openapi.ReceivedInvite{
		Token:       invite.Token,
		ListTitle:   invite.ListTitle,
		Occasion:    openapi.Occasion(invite.Occasion),
		Theme:       openapi.Theme(invite.Theme),
		EventDate:   toDateResponse(invite.EventDate),
		InviterName: invite.InviterName,
		ExpiresAt:   invite.ExpiresAt,
	}
}
