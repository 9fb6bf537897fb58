package dropoff

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"math"
	"slices"
	"strings"

	"layby/internal/mission"
	"layby/internal/problem"
)

// These equal the values of the app's signature pad. Lengths are in pixels.
const (
	canvasWidth  = 1200
	canvasHeight = 800
	penWidth     = 8
	minInkLength = 240
	minShortEdge = 24
	minLongEdge  = 90
)

// maxInkLength bounds the time that encodePNG takes.
const maxInkLength = 100_000

var inkColor = color.RGBA{R: 0x14, G: 0x28, B: 0x6B, A: 0xFF}

type point struct{ x, y float64 }

func (p point) measureDistance(other point) float64 {
	return math.Hypot(other.x-p.x, other.y-p.y)
}

func (p point) interpolate(other point, ratio float64) point {
	return point{p.x + (other.x-p.x)*ratio, p.y + (other.y-p.y)*ratio}
}

// curve is a quadratic Bézier curve.
type curve struct{ start, control, end point }

// drawing holds the curves of each stroke.
type drawing [][]curve

// parseDrawing refuses the dots or the thin line that an accidental touch leaves.
func parseDrawing(strokes [][]int) (drawing, error) {
	var parsed drawing
	var inkLength float64
	lowest, highest := point{canvasWidth, canvasHeight}, point{}
	for _, coordinates := range strokes {
		points, err := parsePoints(coordinates)
		if err != nil {
			return nil, err
		}
		for index, current := range points {
			inkLength += current.measureDistance(points[max(0, index-1)])
			lowest = point{min(lowest.x, current.x), min(lowest.y, current.y)}
			highest = point{max(highest.x, current.x), max(highest.y, current.y)}
		}
		parsed = append(parsed, smoothStroke(points))
	}

	width, height := highest.x-lowest.x, highest.y-lowest.y
	if inkLength < minInkLength || min(width, height) < minShortEdge || max(width, height) < minLongEdge {
		return nil, problem.New(problem.SignatureMissing, "the strokes are too small for a signature")
	}
	if inkLength > maxInkLength {
		return nil, problem.NewInvalidField("strokes", "are longer than %d pixels in total", maxInkLength)
	}
	return parsed, nil
}

func parsePoints(coordinates []int) ([]point, error) {
	if len(coordinates) == 0 || len(coordinates)%2 != 0 {
		return nil, problem.NewInvalidField("strokes", "must hold pairs of coordinates")
	}
	var points []point
	for pair := range slices.Chunk(coordinates, 2) {
		x, y := pair[0], pair[1]
		if x < 0 || x > canvasWidth || y < 0 || y > canvasHeight {
			return nil, problem.NewInvalidField("strokes", "must stay within %d × %d pixels", canvasWidth, canvasHeight)
		}
		points = append(points, point{float64(x), float64(y)})
	}
	return points, nil
}

// smoothStroke ends each curve midway between two points, as the pad draws it.
func smoothStroke(points []point) []curve {
	curves := make([]curve, len(points))
	start := points[0]
	for index, control := range points {
		end := control.interpolate(points[min(index+1, len(points)-1)], 0.5)
		curves[index], start = curve{start, control, end}, end
	}
	return curves
}

func (d drawing) listAnnotations() []mission.Annotation {
	annotations := make([]mission.Annotation, len(d))
	for index, curves := range d {
		var path strings.Builder
		fmt.Fprintf(&path, "M%g %g", curves[0].start.x, curves[0].start.y)
		for _, current := range curves {
			fmt.Fprintf(&path, "Q%g %g %g %g", current.control.x, current.control.y, current.end.x, current.end.y)
		}
		// Some renderers omit a path of zero length, which a dot would be.
		end := curves[len(curves)-1].end
		fmt.Fprintf(&path, "L%.1f %g", end.x+0.1, end.y)
		annotations[index] = mission.Annotation{
			Tool: "pen", Color: fmt.Sprintf("#%02X%02X%02X", inkColor.R, inkColor.G, inkColor.B), Size: penWidth, Path: new(path.String()),
		}
	}
	return annotations
}

// encodePNG draws the ink on white. A pixel's palette index is its ink coverage.
func (d drawing) encodePNG() ([]byte, error) {
	palette := make(color.Palette, math.MaxUint8+1)
	for coverage := range palette {
		blend := func(ink uint8) uint8 {
			return uint8(math.MaxUint8 - float64(math.MaxUint8-ink)*float64(coverage)/math.MaxUint8)
		}
		palette[coverage] = color.RGBA{R: blend(inkColor.R), G: blend(inkColor.G), B: blend(inkColor.B), A: math.MaxUint8}
	}
	canvas := image.NewPaletted(image.Rect(0, 0, canvasWidth, canvasHeight), palette)
	for _, current := range slices.Concat(d...) {
		stepCount := math.Ceil(current.start.measureDistance(current.control)+current.control.measureDistance(current.end)) + 1
		for step := 0.0; step <= stepCount; step++ {
			ratio := step / stepCount
			drawDot(canvas, current.start.interpolate(current.control, ratio).interpolate(current.control.interpolate(current.end, ratio), ratio))
		}
	}

	var encoded bytes.Buffer
	if err := png.Encode(&encoded, canvas); err != nil {
		return nil, fmt.Errorf("encode signature: %w", err)
	}
	return encoded.Bytes(), nil
}

func drawDot(canvas *image.Paletted, center point) {
	const outerRadius = penWidth/2 + 0.5
	for y := int(center.y - outerRadius); y <= int(center.y+outerRadius); y++ {
		for x := int(center.x - outerRadius); x <= int(center.x+outerRadius); x++ {
			coverage := min(1, max(0, outerRadius-center.measureDistance(point{float64(x) + 0.5, float64(y) + 0.5})))
			canvas.SetColorIndex(x, y, max(canvas.ColorIndexAt(x, y), uint8(coverage*math.MaxUint8)))
		}
	}
}
