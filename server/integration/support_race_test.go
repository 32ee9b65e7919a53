package integration

import (
	"context"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// raceRequests makes writes overlap for certain: it holds the company's lock
// until each is waiting for it. It returns the statuses in ascending order.
func (c client) raceRequests(requests ...func() response) []int {
	c.t.Helper()
	unlock := c.lockCompany()
	statuses := make(chan []int, 1)
	go func() { statuses <- sendConcurrently(requests...) }()
	c.instance.waitForBlockedWrites(c.t, len(requests))
	unlock()
	return <-statuses
}

// lockCompany blocks the writes of the client's company until unlock is called.
func (c client) lockCompany() (unlock func()) {
	c.t.Helper()
	ctx := context.Background()
	tx, err := c.instance.pool.Begin(ctx)
	require.NoError(c.t, err)
	unlock = sync.OnceFunc(func() { assert.NoError(c.t, tx.Rollback(ctx)) })
	c.t.Cleanup(unlock)
	_, err = tx.Exec(ctx, `SELECT FROM companies WHERE id = $1 FOR UPDATE`, c.user.CompanyID)
	require.NoError(c.t, err)
	return unlock
}

func (e *environment) waitForBlockedWrites(t testing.TB, expectedCount int) {
	t.Helper()
	waitUntil(t, func() bool {
		return e.countRows(t, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == expectedCount
	})
}

// sendConcurrently returns the requests' statuses in ascending order.
func sendConcurrently(requests ...func() response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { statuses[index] = sendRequest().status })
	}
	group.Wait()
	slices.Sort(statuses)
	return statuses
}
