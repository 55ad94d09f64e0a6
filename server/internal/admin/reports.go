package admin

import (
	"context"
	"fmt"
	"io"

	"gorm.io/gorm"

	"treadle/server/internal/community"
)

func listReportedPosts(ctx context.Context, db *gorm.DB, args []string, output io.Writer) error {
	if err := parseFlags(newFlagSet(), args); err != nil {
		return err
	}
	posts, err := community.ListReportedPosts(ctx, db)
	if err != nil {
		return err
	}
	return writeTable(output, "POST ID\tREPORTS\tHIDDEN\tPHOTO\tAUTHOR\tTEXT", posts, func(post community.ReportedPost) string {
		photoPath := "-"
		if post.ImageID != "" {
			photoPath = "/media/" + post.ImageID
		}
		return fmt.Sprintf("%s\t%d\t%t\t%s\t%q\t%q", post.ID, post.OpenReportCount, post.IsHidden, photoPath, post.AuthorName, post.Text)
	})
}
