package catalog

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
)

const (
	// Only one zoom is served: a finer tile would reveal where the user is, and would split the cache.
	tileZoom     = 9
	tilesPerAxis = 1 << tileZoom
)

var tilePattern = regexp.MustCompile(`^([0-9]{1,9})/([0-9]{1,9})/([0-9]{1,9})$`)

// Tile is a Web Mercator tile at zoom 9.
type Tile struct{ X, Y int32 }

// ParseTile parses "z/x/y". Its error message is fit for a client.
func ParseTile(text string) (Tile, error) {
	parts := tilePattern.FindStringSubmatch(text)
	if parts == nil {
		return Tile{}, fmt.Errorf("tile must be z/x/y, got %q", text)
	}
	// The pattern admits only numbers that fit.
	zoom, _ := strconv.Atoi(parts[1])
	x, _ := strconv.Atoi(parts[2])
	y, _ := strconv.Atoi(parts[3])
	if zoom != tileZoom {
		return Tile{}, fmt.Errorf("tile zoom must be %d, got %d", tileZoom, zoom)
	}
	if x >= tilesPerAxis || y >= tilesPerAxis {
		return Tile{}, fmt.Errorf("tile x and y must be below %d, got %d and %d", tilesPerAxis, x, y)
	}
	return Tile{X: int32(x), Y: int32(y)}, nil
}

func locateTile(lat, lng float64) Tile {
	x := (lng + 180) / 360
	y := (1 - math.Asinh(math.Tan(lat*math.Pi/180))/math.Pi) / 2
	return Tile{X: int32(x * tilesPerAxis), Y: int32(y * tilesPerAxis)}
}
