package apitest

import (
	"strings"

	"github.com/stretchr/testify/require"

	"treadle/server/dev/standin"
	"treadle/server/internal/admin"
)

// RunAdmin runs `treadle admin` with args and returns its output.
func (s *Server) RunAdmin(args ...string) (string, error) {
	command, commandArgs, err := admin.FindCommand(args)
	if err != nil {
		return "", err
	}
	var output strings.Builder
	err = command(s.t.Context(), s.DB, commandArgs, &output)
	return output.String(), err
}

// RequireAdmin is RunAdmin for a command that must succeed.
func (s *Server) RequireAdmin(args ...string) string {
	s.t.Helper()
	output, err := s.RunAdmin(args...)
	require.NoError(s.t, err)
	return output
}

// ListOperatorMail returns the messages that OPERATOR_EMAIL has received, newest first.
func (s *Server) ListOperatorMail() []standin.Message {
	s.t.Helper()
	return s.ListMail(s.Services.Environment["OPERATOR_EMAIL"])
}
