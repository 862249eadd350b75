package api

import (
	"fmt"
	"regexp"
	"strings"
	"testing"
)

// randomValuePattern matches what differs between two equal lists: ids, slugs, tokens, image keys and timestamps.
var randomValuePattern = regexp.MustCompile(
	`[0-9a-f-]{36}|[0-9a-f]{32}|"(slug|shareUrl|token)":"[^"]+"|/member-view/[^"]+|\d{4}-\d\d-\d\dT[\d:.]+Z`)

var memberByRole = map[string]func(scenario) client{
	"owner":      func(s scenario) client { return s.owner },
	"co-manager": func(s scenario) client { return s.coManager },
}

// describeResponse returns everything that a member can observe in result, except its random values.
func describeResponse(result response) string {
	result.header.Del("Date")
	result.header.Del("Content-Length")
	if result.header.Get("Content-Type") == "application/pdf" {
		// The sheet encodes the slug.
		result.body = nil
	}
	return randomValuePattern.ReplaceAllString(fmt.Sprintf("%d %v %s", result.status, result.header, result.body), "*")
}

func TestEveryResponseIsTheSameWhicheverItemIsReserved(t *testing.T) {
	for role, getMember := range memberByRole {
		t.Run(role, func(t *testing.T) {
			server := startServer(t)
			recordResponses := func(reservedIndex int) map[string]string {
				scenario := createScenario(server)
				server.reserveItem(scenario.items[reservedIndex], 2)
				descriptions := map[string]string{}
				scenario.walkRoutes(getMember(scenario), func(operation operation, result response) {
					descriptions[operation.definition.OperationID] = describeResponse(result)
				})
				return descriptions
			}
			assertEqual(t, recordResponses(0), recordResponses(1))
		})
	}
}

func TestNoResponseHoldsAGuestNameOrMessage(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.reserveItem(scenario.items[0], 1)
	scenario.walkRoutes(scenario.owner, func(_ operation, result response) {
		if strings.Contains(string(result.body), "Secret") {
			t.Errorf("%s reveals a reservation: %s", result.request, result.body)
		}
	})
}

func TestDeletionsRespondTheSameWithAndWithoutReservations(t *testing.T) {
	for role, getMember := range memberByRole {
		t.Run(role, func(t *testing.T) {
			server := startServer(t)
			recordResponses := func(isReserved bool) []string {
				scenario := createScenario(server)
				if isReserved {
					server.reserveItem(scenario.items[0], 1)
				}
				member := getMember(scenario)
				return mapSlice([]response{
					member.sendRequest("DELETE", buildItemPath(scenario.items[0]), nil).expectStatus(204),
					member.sendRequest("GET", "/me/export", nil).expectStatus(200),
					member.sendRequest("DELETE", "/lists/"+scenario.list.ID, nil),
					member.sendRequest("DELETE", "/me", nil).expectStatus(204),
				}, describeResponse)
			}
			assertEqual(t, recordResponses(true), recordResponses(false))
		})
	}
}

func TestReservationChangesOnlyTheProgress(t *testing.T) {
	scenario := createScenario(startServer(t))
	expected := scenario.owner.getList(scenario.list.ID)
	expected.Progress.ReservedUnits, expected.Progress.ReservedPercent = 1, 25
	scenario.reserveItem(scenario.items[0], 1)
	assertEqual(t, scenario.owner.getList(scenario.list.ID), expected)
}
