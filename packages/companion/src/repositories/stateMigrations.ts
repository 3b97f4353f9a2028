import type { Migrations } from "./database.ts";

/** A change to the shape of a JSON column needs a migration too. */
export const STATE_MIGRATIONS: Migrations = {
  "001-initial": [
    `CREATE TABLE asks (
      sequence INTEGER PRIMARY KEY,
      account TEXT NOT NULL,
      id TEXT NOT NULL,
      conversationId TEXT NOT NULL,
      requestText TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      state TEXT NOT NULL,
      outcome TEXT,
      UNIQUE (account, id)
    )`,
    `CREATE TABLE results (
      id TEXT PRIMARY KEY,
      account TEXT NOT NULL,
      conversationId TEXT NOT NULL,
      number INTEGER NOT NULL,
      createdAt INTEGER NOT NULL,
      content TEXT,
      UNIQUE (account, conversationId, number)
    )`,
    `CREATE TABLE plans (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      account TEXT NOT NULL,
      title TEXT NOT NULL,
      titlePaths TEXT NOT NULL,
      state TEXT NOT NULL,
      lastActivity TEXT,
      stopReason TEXT,
      warnings TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE planSteps (
      planId TEXT NOT NULL REFERENCES plans (id),
      stepIndex INTEGER NOT NULL,
      op TEXT NOT NULL CHECK (op IN ('move', 'rename')),
      fromPath TEXT NOT NULL,
      toPath TEXT NOT NULL,
      size INTEGER NOT NULL,
      mtime INTEGER NOT NULL,
      retainedPath TEXT,
      retainedMtime INTEGER,
      currentPath TEXT NOT NULL,
      state TEXT NOT NULL,
      error TEXT,
      PRIMARY KEY (planId, stepIndex)
    )`,
    `CREATE TRIGGER planStepsAreImmutable
      BEFORE UPDATE OF planId, stepIndex, op, fromPath, toPath, size, retainedPath, retainedMtime
      ON planSteps
      BEGIN SELECT RAISE(ABORT, 'Plan steps are immutable'); END`,
    `CREATE TABLE planOperations (
      id INTEGER PRIMARY KEY,
      planId TEXT NOT NULL REFERENCES plans (id),
      stepIndex INTEGER NOT NULL,
      sourcePath TEXT NOT NULL,
      targetPath TEXT NOT NULL,
      taskId TEXT,
      createdAt INTEGER NOT NULL,
      outcome TEXT
    )`,
    "CREATE INDEX openPlanOperations ON planOperations (planId, stepIndex) WHERE outcome IS NULL",
    `CREATE TABLE planDirectories (
      planId TEXT NOT NULL REFERENCES plans (id),
      path TEXT NOT NULL,
      state TEXT NOT NULL,
      PRIMARY KEY (planId, path)
    )`,
    "CREATE TABLE policyList (revision INTEGER NOT NULL, policies TEXT NOT NULL)",
    "INSERT INTO policyList (revision, policies) VALUES (0, '[]')",
    `CREATE TABLE transferLog (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL,
      account TEXT NOT NULL,
      path TEXT NOT NULL,
      kind TEXT NOT NULL,
      bytes INTEGER NOT NULL,
      createdAt INTEGER NOT NULL
    )`,
    "CREATE INDEX transferLogByTime ON transferLog (createdAt)",
  ],
};
