package model

import "testing"

func TestReservedPercentRoundsToAWholeNumber(t *testing.T) {
	for progress, expected := range map[Progress]int{{3, 7}: 43, {2, 6}: 33, {1, 8}: 13, {0, 0}: 0, {6, 6}: 100} {
		if actual := progress.ReservedPercent(); actual != expected {
			t.Errorf("%+v gives %d%%, expected %d%%", progress, actual, expected)
		}
	}
}
