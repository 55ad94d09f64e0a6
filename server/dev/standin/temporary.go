package standin

import (
	"context"
	"errors"
	"maps"
	"os"
)

// StartTemporary is Start with a new database and media directory. cleanUp stops the stand-ins and
// removes both.
func StartTemporary(ctx context.Context, environment map[string]string) (services *Services, cleanUp func() error, err error) {
	databaseURL, err := CreateTemporaryDatabase(environment["DATABASE_URL"])
	if err != nil {
		return nil, nil, err
	}
	mediaDirectory, err := os.MkdirTemp("", "treadle-media")
	removeData := func() error { return errors.Join(DropDatabase(databaseURL), os.RemoveAll(mediaDirectory)) }
	if err != nil {
		return nil, nil, errors.Join(err, removeData())
	}
	environment = maps.Clone(environment)
	environment["DATABASE_URL"] = databaseURL
	if services, err = Start(ctx, environment, mediaDirectory); err != nil {
		return nil, nil, errors.Join(err, removeData())
	}
	return services, func() error {
		services.Close()
		return removeData()
	}, nil
}
