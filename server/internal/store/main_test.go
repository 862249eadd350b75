package store_test

import (
	"testing"

	"oskastund/server/internal/store/storetest"
)

func TestMain(m *testing.M) { storetest.Main(m) }
