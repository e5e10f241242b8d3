package main

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math"

	"golang.org/x/image/vector"

	"akuhire/server/api"
)

// Shapes are given on a 200 x 150 grid.
const (
	gridWidth     = 200
	gridHeight    = 150
	pixelsPerUnit = 4
)

var (
	skyColor   = color.RGBA{0xE3, 0xEB, 0xFF, 0xFF}
	hillColor  = color.RGBA{0xA9, 0xD8, 0xB8, 0xFF}
	roadColor  = color.RGBA{0x9A, 0xA3, 0xB8, 0xFF}
	frameColor = color.RGBA{0x0E, 0x17, 0x47, 0xFF}
	glassColor = color.RGBA{0xBF, 0xD0, 0xFF, 0xFF}
	metalColor = color.RGBA{0x5B, 0x64, 0x85, 0xFF}
	tukColor   = color.RGBA{0xFF, 0xC4, 0x1F, 0xFF}
	bikeColor  = color.RGBA{0xD9, 0x30, 0x3A, 0xFF}
)

type point struct{ x, y float32 }

type polygon struct {
	fill   color.Color
	points []point
}

var background = []polygon{
	{skyColor, []point{{0, 0}, {200, 0}, {200, 150}, {0, 150}}},
	newCircle(hillColor, 25, 150, 100),
	newCircle(hillColor, 175, 160, 100),
	{roadColor, []point{{0, 112}, {200, 112}, {200, 150}, {0, 150}}},
}

var vehicleShapes = map[api.VehicleType][]polygon{
	api.VehicleTypeTuk: {
		{frameColor, []point{{34, 76}, {36, 36}, {40, 28}, {50, 24}, {122, 24}, {134, 28}, {139, 39}, {66, 39}, {66, 76}}}, // Canopy
		{glassColor, []point{{44, 44}, {58, 44}, {58, 64}, {44, 64}}},                                                      // Rear window
		{glassColor, []point{{132, 39}, {139, 39}, {154, 76}, {145, 76}}},                                                  // Windscreen
		{frameColor, []point{{100, 39}, {104, 39}, {104, 82}, {120, 82}, {120, 99}, {100, 99}}},                            // Pillar and seat
		{frameColor, []point{{127, 68}, {129, 64}, {142, 72}, {140, 76}}},                                                  // Handlebar
		{tukColor, []point{ // Body
			{32, 74}, {74, 74}, {79, 80}, {81, 98}, {128, 98}, {134, 77}, {140, 73}, {154, 73},
			{160, 82}, {162, 94}, {162, 108}, {36, 108}, {30, 101},
		}},
		newCircle(color.White, 160, 85, 4),
		newCircle(frameColor, 60, 111, 16), newCircle(color.White, 60, 111, 6.5),
		newCircle(frameColor, 154, 111, 16), newCircle(color.White, 154, 111, 6.5),
	},
	api.VehicleTypeBike: {
		newCircle(frameColor, 56, 104, 23), newCircle(color.White, 56, 104, 14), newCircle(metalColor, 56, 104, 5),
		newCircle(frameColor, 146, 104, 23), newCircle(color.White, 146, 104, 14), newCircle(metalColor, 146, 104, 5),
		{metalColor, []point{{123, 48}, {128, 46}, {149, 103}, {144, 105}}},                                                                    // Fork
		{metalColor, []point{{82, 78}, {122, 76}, {114, 105}, {56, 107}, {56, 101}, {84, 96}}},                                                 // Engine
		{frameColor, []point{{111, 42}, {112, 38}, {129, 44}, {127, 49}}},                                                                      // Handlebar
		{frameColor, []point{{42, 60}, {66, 61}, {78, 65}, {96, 65}, {96, 74}, {42, 70}}},                                                      // Seat
		{bikeColor, []point{{33, 66}, {66, 69}, {91, 72}, {101, 58}, {118, 56}, {131, 62}, {128, 77}, {96, 82}, {80, 89}, {66, 79}, {36, 73}}}, // Tank
		newCircle(frameColor, 136, 60, 7), newCircle(color.White, 138, 60, 4.5),
	},
}

// drawVehiclePhoto returns a JPEG with a flat side view of a tuk or a motorbike.
func drawVehiclePhoto(vehicleType api.VehicleType) ([]byte, error) {
	canvas := image.NewRGBA(image.Rect(0, 0, gridWidth*pixelsPerUnit, gridHeight*pixelsPerUnit))
	drawPolygons(canvas, background)
	drawPolygons(canvas, vehicleShapes[vehicleType])
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: 95})
	return encoded.Bytes(), err
}

func drawPolygons(canvas *image.RGBA, polygons []polygon) {
	var rasterizer vector.Rasterizer
	for _, shape := range polygons {
		rasterizer.Reset(canvas.Rect.Dx(), canvas.Rect.Dy())
		rasterizer.MoveTo(shape.points[0].x*pixelsPerUnit, shape.points[0].y*pixelsPerUnit)
		for _, vertex := range shape.points[1:] {
			rasterizer.LineTo(vertex.x*pixelsPerUnit, vertex.y*pixelsPerUnit)
		}
		rasterizer.ClosePath()
		rasterizer.Draw(canvas, canvas.Rect, image.NewUniform(shape.fill), image.Point{})
	}
}

func newCircle(fill color.Color, centerX, centerY, radius float64) polygon {
	points := make([]point, 96)
	for index := range points {
		sin, cos := math.Sincos(2 * math.Pi * float64(index) / float64(len(points)))
		points[index] = point{float32(centerX + radius*cos), float32(centerY + radius*sin)}
	}
	return polygon{fill, points}
}
