// Package database opens MySQL and holds the helpers that every feature package shares.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnections        = 20
	maxConnectionLifetime = 5 * time.Minute
	dialTimeout           = 3 * time.Second
)

// ParseURL converts mysql://user:password@host:port/name?options to a driver configuration.
// The options are those of go-sql-driver/mysql, such as tls=true.
func ParseURL(databaseURL string) (*mysql.Config, error) {
	// The url.Parse error is dropped because it quotes the password.
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme != "mysql" || parsed.Host == "" || len(parsed.Path) < 2 {
		return nil, errors.New("DATABASE_URL must have the form mysql://user:password@host:port/name")
	}
	options := parsed.Query()
	options.Set("sql_mode", "'TRADITIONAL,ONLY_FULL_GROUP_BY'")
	settings, err := mysql.ParseDSN(fmt.Sprintf("tcp(%s)/?%s", parsed.Host, options.Encode()))
	if err != nil {
		return nil, fmt.Errorf("parse the options of DATABASE_URL: %w", err)
	}
	settings.User = parsed.User.Username()
	settings.Passwd, _ = parsed.User.Password()
	settings.DBName = strings.TrimPrefix(parsed.Path, "/")
	settings.ParseTime = true
	settings.InterpolateParams = true
	settings.Timeout = dialTimeout
	return settings, nil
}

// Open connects to MySQL. The handle's NowFunc is the server's clock: it returns now in UTC,
// truncated to the millisecond because MySQL rounds excess digits and MariaDB truncates them.
func Open(settings *mysql.Config, now func() time.Time) (*gorm.DB, error) {
	connector, err := mysql.NewConnector(settings)
	if err != nil {
		return nil, fmt.Errorf("configure the MySQL driver: %w", err)
	}
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	if err := pool.PingContext(context.Background()); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s: %w", settings.Addr, err), pool.Close())
	}
	return gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool, DisableWithReturning: true}), &gorm.Config{
		NowFunc:                func() time.Time { return now().UTC().Truncate(time.Millisecond) },
		SkipDefaultTransaction: true,
		TranslateError:         true,
		// GORM logs statements with their values. Callers log the returned errors instead.
		Logger: logger.Discard,
	})
}

// RunWithConnection opens the database at databaseURL for the duration of run.
func RunWithConnection(databaseURL string, run func(*gorm.DB) error) error {
	settings, err := ParseURL(databaseURL)
	if err != nil {
		return err
	}
	db, err := Open(settings, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(run(db), Close(db))
}

// Close closes the connections of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
