package outbox

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"amptap/server/api"
	"amptap/server/internal/changefeed"
	"amptap/server/internal/company"
	"amptap/server/internal/customer"
	"amptap/server/internal/site"
)

// itemHeader holds the fields that items of every kind share.
type itemHeader struct {
	ID        string             `json:"id"`
	Kind      string             `json:"kind"`
	CreatedAt time.Time          `json:"createdAt"`
	Subject   changefeed.Subject `json:"payload"`
}

func parseHeader(item api.OutboxItem) (itemHeader, error) {
	var header itemHeader
	itemJSON, err := item.MarshalJSON()
	if err != nil {
		return header, err
	}
	err = json.Unmarshal(itemJSON, &header)
	return header, err
}

// newAction caps the item's time at serverTime, so that a phone whose clock is
// ahead writes no history in the future.
func newAction(header itemHeader, userID string, serverTime time.Time) site.Action {
	action := site.Action{ID: header.ID, UserID: userID, At: header.CreatedAt}
	if action.At.After(serverTime) {
		action.At = serverTime
	}
	return action
}

func dispatchItem(ctx context.Context, tx *company.Tx, action site.Action, item api.OutboxItem) error {
	typedItem, err := item.ValueByDiscriminator()
	if err != nil {
		return err
	}
	switch item := typedItem.(type) {
	case api.CreateCustomerItem:
		customer.Create(tx, action.UserID, item.Payload)
		return nil
	case api.UpdateCustomerItem:
		return customer.Update(ctx, tx, item.Payload)
	case api.DeleteCustomerItem:
		return customer.Delete(ctx, tx, item.Payload.CustomerID)
	case api.CreateSiteItem:
		return site.Create(ctx, tx, action, item.Payload)
	case api.UpdateSiteItem:
		return site.Update(ctx, tx, item.Payload)
	case api.DecommissionSiteItem:
		return site.Decommission(ctx, tx, action, item.Payload)
	case api.ReplacePmuItem:
		return site.ReplacePmu(ctx, tx, action, item.Payload)
	case api.SaveConfigurationItem:
		return site.SaveConfiguration(ctx, tx, action, item.Payload)
	case api.ConfirmConfigurationItem:
		return site.ConfirmConfiguration(ctx, tx, action, item.Payload)
	case api.RecordPmuWriteAttemptItem:
		site.RecordWriteAttempt(tx, item.Payload)
		return nil
	case api.RecordReadingItem:
		return site.RecordReading(ctx, tx, action, item.Payload)
	case api.RecordSyncFailureItem:
		return site.RecordSyncFailure(ctx, tx, action, item.Payload)
	default:
		return fmt.Errorf("no handler for item type %T", item)
	}
}
