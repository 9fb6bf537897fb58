package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// registry indexes open sockets, so that an event costs only as much as its audience.
type registry struct {
	openSockets sync.WaitGroup

	mutex     sync.RWMutex
	isClosed  bool
	companies map[uuid.UUID]*companySockets
}

type companySockets struct {
	byUser      map[uuid.UUID][]*socket
	dispatchers []*socket
}

func newRegistry() *registry {
	return &registry{companies: map[uuid.UUID]*companySockets{}}
}

// add returns false after refuseAdditions.
func (r *registry) add(client *socket) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isClosed {
		return false
	}

	session := client.session
	company := r.companies[session.CompanyID]
	if company == nil {
		company = &companySockets{byUser: map[uuid.UUID][]*socket{}}
		r.companies[session.CompanyID] = company
	}
	company.byUser[session.UserID] = append(company.byUser[session.UserID], client)
	if session.IsDispatcher {
		company.dispatchers = append(company.dispatchers, client)
	}
	r.openSockets.Add(1)
	return true
}

func (r *registry) remove(client *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	session := client.session
	isClient := func(other *socket) bool { return other == client }
	company := r.companies[session.CompanyID]
	if session.IsDispatcher {
		company.dispatchers = slices.DeleteFunc(company.dispatchers, isClient)
	}
	company.byUser[session.UserID] = slices.DeleteFunc(company.byUser[session.UserID], isClient)
	if len(company.byUser[session.UserID]) == 0 {
		delete(company.byUser, session.UserID)
	}
	if len(company.byUser) == 0 {
		delete(r.companies, session.CompanyID)
	}
	r.openSockets.Done()
}

func (r *registry) list(audience Audience) []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()

	company := r.companies[audience.CompanyID]
	if company == nil {
		return nil
	}
	if audience.IncludesAllUsers {
		return company.listAll()
	}

	var sockets []*socket
	if audience.IncludesDispatchers {
		sockets = slices.Clone(company.dispatchers)
	}
	for index, userID := range audience.UserIDs {
		if slices.Contains(audience.UserIDs[:index], userID) {
			continue
		}
		for _, client := range company.byUser[userID] {
			if !audience.IncludesDispatchers || !client.session.IsDispatcher {
				sockets = append(sockets, client)
			}
		}
	}
	return sockets
}

func (r *registry) listAll() []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()

	var sockets []*socket
	for _, company := range r.companies {
		sockets = append(sockets, company.listAll()...)
	}
	return sockets
}

func (r *registry) refuseAdditions() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isClosed = true
}

func (r *registry) waitUntilEmpty() {
	r.openSockets.Wait()
}

func (c *companySockets) listAll() []*socket {
	var sockets []*socket
	for _, userSockets := range c.byUser {
		sockets = append(sockets, userSockets...)
	}
	return sockets
}
