package model

// Limits on counts and values.
const (
	MaxItemsPerList      = 1000
	MaxListsPerUser      = 200
	MaxCoManagersPerList = 5
	MaxQuantity          = 99
	MaxPriceISK          = 99_999_999
)

// Limits on text, in Unicode code points.
const (
	MaxEmailLength       = 254
	MaxDisplayNameLength = 60
	MaxTitleLength       = 80
	MaxGreetingLength    = 500
	MinPasswordLength    = 4
	MaxPasswordLength    = 64
	MaxItemNameLength    = 120
	MaxShopLength        = 80
	MaxNoteLength        = 300
	MaxURLLength         = 2048
	MaxGuestNameLength   = 60
	MaxMessageLength     = 300
)
