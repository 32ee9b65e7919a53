// Package timestamp defines the API's time format.
package timestamp

import (
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// Format returns value in UTC with six fractional digits, so that clients can
// order timestamps as strings. time.Time's own JSON keeps its zone and trims
// trailing zeros.
func Format(value time.Time) string {
	return value.UTC().Format("2006-01-02T15:04:05.000000Z")
}

// Text is a timestamp that is formatted as it is scanned. A json.Marshaler
// would be slower, because encoding/json parses a marshaler's output again.
type Text string

// ScanTimestamptz implements pgtype.TimestamptzScanner.
func (t *Text) ScanTimestamptz(value pgtype.Timestamptz) error {
	*t = Text(Format(value.Time))
	return nil
}
