// Package timestamp defines the API's time format.
package timestamp

import (
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const layout = "2006-01-02T15:04:05.000000Z"

// Time marshals in UTC with six fractional digits, so that clients can order
// timestamps as strings. time.Time keeps its zone and trims trailing zeros.
type Time struct {
	time.Time
}

func (t Time) String() string {
	return t.UTC().Format(layout)
}

// MarshalJSON implements json.Marshaler.
func (t Time) MarshalJSON() ([]byte, error) {
	const quotedLayout = `"` + layout + `"`
	return t.UTC().AppendFormat(make([]byte, 0, len(quotedLayout)), quotedLayout), nil
}

// ScanTimestamptz implements pgtype.TimestamptzScanner.
func (t *Time) ScanTimestamptz(value pgtype.Timestamptz) error {
	t.Time = value.Time
	return nil
}
