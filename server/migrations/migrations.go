// Package migrations embeds the schema migrations in golang-migrate's format.
package migrations

import "embed"

// LatestVersion is the schema version that this build requires.
const LatestVersion = 3

// Files holds the up and down SQL of every version.
//
//go:embed *.sql
var Files embed.FS
