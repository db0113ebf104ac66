// Package systemtest tests real kilopost processes against real PostgreSQL, under the documented database roles.
// It has no code apart from its tests.
package systemtest
