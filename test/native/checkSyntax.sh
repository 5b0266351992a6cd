#!/bin/sh
# Parses every Kotlin and Swift file with ktlint and swiftc from PATH. Neither type-checks a platform call.
set -eu
cd "$(dirname "$0")/../.."

list_files() {
  git ls-files -z --cached --others --exclude-standard -- "$1"
}

list_files '*.kt' | xargs -0 ktlint --relative
# One file at a time, because targets may reuse a file name.
list_files '*.swift' | xargs -0 -n 1 swiftc -frontend -parse
echo 'Kotlin and Swift syntax: OK'
