#!/bin/sh
# Usage: unshare --mount sh enterSwiftRoot.sh COMMAND...
# Runs COMMAND in the Debian root SWIFT_ROOT, in a bind mount of the working directory.
set -e
mount -t proc proc "$SWIFT_ROOT/proc"
mount --rbind /dev "$SWIFT_ROOT/dev"
mount --bind . "$SWIFT_ROOT/mnt"
exec chroot "$SWIFT_ROOT" /usr/bin/env --chdir=/mnt PATH=/usr/bin TMPDIR=/tmp "$@"
