package condition

import "time"

// BangkokOffset is the UTC offset of Asia/Bangkok, which has no daylight saving time, so every day has 24 hours.
const BangkokOffset = 7 * time.Hour

// BangkokZone is Asia/Bangkok, independent of the host's time zone database.
var BangkokZone = time.FixedZone("Asia/Bangkok", int(BangkokOffset/time.Second))
