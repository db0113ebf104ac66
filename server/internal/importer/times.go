package importer

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"kilopost/internal/condition"
)

const (
	maxClockSkew = 10 * time.Minute
	// maxTimeCacheSize exceeds the hours of a year.
	maxTimeCacheSize = 10_000
)

var earliestTime = time.Date(2000, time.January, 1, 0, 0, 0, 0, condition.BangkokZone)

func parseTime(state *parseContext, text string) (any, error) {
	return state.parsePastTime(text)
}

func parseHourStart(state *parseContext, text string) (any, error) {
	hourStart, err := state.parsePastTime(text)
	if err == nil && !hourStart.Truncate(time.Hour).Equal(hourStart) {
		return nil, errors.New("must be the start of an hour at UTC+7")
	}
	return hourStart, err
}

func (state *parseContext) parsePastTime(text string) (time.Time, error) {
	if instant, isCached := state.timeCache[text]; isCached {
		return instant, nil
	}
	instant, err := state.timeParser.Parse(text)
	switch {
	case err != nil:
		return time.Time{}, err
	case instant.Before(earliestTime):
		return time.Time{}, fmt.Errorf("must be in 2000 or later, but reads as %s", formatTime(instant))
	case instant.After(state.now.Add(maxClockSkew)):
		return time.Time{}, fmt.Errorf("must not be in the future, but reads as %s and the time is %s",
			formatTime(instant), formatTime(state.now))
	}
	if len(state.timeCache) == maxTimeCacheSize {
		clear(state.timeCache)
	}
	// The clone keeps the key from retaining its whole record.
	state.timeCache[strings.Clone(text)] = instant
	return instant, nil
}

func formatTime(instant time.Time) string {
	return instant.In(condition.BangkokZone).Format("2006-01-02 15:04-07:00")
}
