package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

// ExportAccount returns the caller's account and lists.
func (s *Server) ExportAccount(ctx context.Context, _ openapi.ExportAccountRequestObject) (openapi.ExportAccountResponseObject, error) {
	lists, err := s.Store.FindMemberLists(ctx, getUserID(ctx))
	return exportResponse(func(w http.ResponseWriter) {
		w.Header().Set("Content-Type", "application/json")
		if err := s.writeExport(ctx, w, lists); err != nil {
			s.Logger.Error("export failed", "error", err)
			// The status may have been sent, so only a closed connection tells the client.
			panic(http.ErrAbortHandler)
		}
	}), err
}

// writeExport writes an openapi.AccountExport with one list in memory at a time,
// because an account can hold 200,000 items.
func (s *Server) writeExport(ctx context.Context, w io.Writer, lists []model.MemberList) error {
	if err := writePrefixedJSON(w, `{"user":`, toUserResponse(getSession(ctx).user)); err != nil {
		return err
	}
	if _, err := io.WriteString(w, `,"lists":[`); err != nil {
		return err
	}
	separator := ""
	for _, list := range lists {
		detail, err := s.loadListDetail(ctx, list.ID)
		if errors.Is(err, model.ErrListNotFound) {
			continue // The list was deleted, or the caller was removed, during the export.
		}
		if err != nil {
			return err
		}
		if err := writePrefixedJSON(w, separator, detail); err != nil {
			return err
		}
		separator = ","
	}
	_, err := io.WriteString(w, "]}\n")
	return err
}

func writePrefixedJSON(w io.Writer, prefix string, value any) error {
	encoded, err := json.Marshal(value)
	if err == nil {
		_, err = fmt.Fprintf(w, "%s%s", prefix, encoded)
	}
	return err
}

// exportResponse streams its body, which the generated response type cannot.
type exportResponse func(w http.ResponseWriter)

func (write exportResponse) VisitExportAccountResponse(w http.ResponseWriter) error {
	write(w)
	return nil
}
