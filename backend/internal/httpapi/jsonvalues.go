package httpapi

// maxJSONValueCount bounds the memory that decoding takes: an object of a few bytes becomes a map
// of hundreds. The app's largest batch has about a third as many values.
const maxJSONValueCount = 100_000

// countJSONValues returns an upper bound of the array elements and object members in document,
// without decoding it. Each one follows a bracket or a comma that is outside a string.
func countJSONValues(document []byte) int {
	valueCount, isInString := 0, false
	for index := 0; index < len(document); index++ {
		switch document[index] {
		case '\\':
			index++
		case '"':
			isInString = !isInString
		case '[', '{', ',':
			if !isInString {
				valueCount++
			}
		}
	}
	return valueCount
}
