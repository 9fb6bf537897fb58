package realtime

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// maxSocketsPerUser is per instance. It is far above the number of one user's phones, because
// phones over the limit would close each other's sockets at every reconnection.
const maxSocketsPerUser = 10

// closeExcessSockets keeps the user's most recently active sockets. Refusing the new socket instead
// would lock a phone out until its dead ones time out.
func (h *Hub) closeExcessSockets(session Session) {
	activityTimes := map[*socket]time.Time{}
	for _, client := range h.sockets.list(Audience{CompanyID: session.CompanyID, UserIDs: []uuid.UUID{session.UserID}}) {
		if activeAt, isOpen := client.getActivityTime(); isOpen {
			activityTimes[client] = activeAt
		}
	}
	if len(activityTimes) <= maxSocketsPerUser {
		return
	}
	newestFirst := slices.SortedFunc(maps.Keys(activityTimes), func(a, b *socket) int {
		return activityTimes[b].Compare(activityTimes[a])
	})
	for _, client := range newestFirst[maxSocketsPerUser:] {
		// The phone keeps its backoff after this code, and resets it after ClosePolicyViolation.
		client.close(websocket.CloseTryAgainLater)
	}
}
