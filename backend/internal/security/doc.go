// Package security holds the tests that span every feature: who may call what, the input limits,
// and what the logs may contain.
package security
