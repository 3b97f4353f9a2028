import AsyncStorage from "@react-native-async-storage/async-storage";
import { omit } from "es-toolkit";
import { create } from "zustand";
import { i18n } from "../locales/i18n.ts";
import { showToast } from "./toast.ts";

/** Describes one persisted JSON value. It must hold no password, sid or proxy token. */
export interface StoredRecord<Value> {
  key: string;
  /** The format version. A new version needs a migration from every earlier one. */
  version: number;
  defaultValue: Value;
}

export interface AccountScope {
  serverId: string;
  account: string;
}

interface Envelope {
  version: number;
  value: unknown;
}

/** An in-memory copy of AsyncStorage, so that every read is synchronous. */
const useStorageStore = create<{ envelopes: Partial<Record<string, Envelope>> }>(() => ({
  envelopes: {},
}));

function getServerKeyPrefix(serverId: string): string {
  return `server/${serverId}/`;
}

function getRecordValue<Value>(record: StoredRecord<Value>, envelope: Envelope | undefined): Value {
  if (!envelope) return record.defaultValue;
  if (envelope.version !== record.version) {
    throw new Error(
      `Record ${record.key} has version ${envelope.version}, expected ${record.version}`,
    );
  }
  return envelope.value as Value;
}

function reportWriteFailure(): void {
  showToast(i18n.t("errors.storageWriteFailed"), "danger");
}

/** Defines a record that exists once per server and is removed with it. */
export function defineServerRecord<Value>(
  record: StoredRecord<Value>,
): (serverId: string) => StoredRecord<Value> {
  return (serverId) => ({ ...record, key: getServerKeyPrefix(serverId) + record.key });
}

/** Defines a record that exists once per account of a server and is removed with the server. */
export function defineAccountRecord<Value>(
  record: StoredRecord<Value>,
): (scope: AccountScope) => StoredRecord<Value> {
  return ({ serverId, account }) => {
    // DSM account names are not case-sensitive.
    const accountKey = encodeURIComponent(account.toLowerCase());
    return { ...record, key: `${getServerKeyPrefix(serverId)}account/${accountKey}/${record.key}` };
  };
}

export async function loadStoredRecords(): Promise<void> {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const entries = pairs.flatMap(([key, text]) =>
    text === null ? [] : [[key, JSON.parse(text) as Envelope] as const],
  );
  useStorageStore.setState({ envelopes: Object.fromEntries(entries) });
}

export function readRecord<Value>(record: StoredRecord<Value>): Value {
  return getRecordValue(record, useStorageStore.getState().envelopes[record.key]);
}

export function useRecord<Value>(record: StoredRecord<Value>): Value {
  const envelope = useStorageStore((state) => state.envelopes[record.key]);
  return getRecordValue(record, envelope);
}

/** Readers see the value at once. The promise resolves when it is on disk or the user was told. */
export function writeRecord<Value>(record: StoredRecord<Value>, value: Value): Promise<void> {
  const envelope = { version: record.version, value };
  useStorageStore.setState(({ envelopes }) => ({
    envelopes: { ...envelopes, [record.key]: envelope },
  }));
  return AsyncStorage.setItem(record.key, JSON.stringify(envelope)).catch(reportWriteFailure);
}

export function updateRecord<Value>(
  record: StoredRecord<Value>,
  getNextValue: (value: Value) => Value,
): Promise<void> {
  return writeRecord(record, getNextValue(readRecord(record)));
}

export async function removeServerRecords(serverId: string): Promise<void> {
  const { envelopes } = useStorageStore.getState();
  const keys = Object.keys(envelopes).filter((key) => key.startsWith(getServerKeyPrefix(serverId)));
  useStorageStore.setState({ envelopes: omit(envelopes, keys) });
  await AsyncStorage.multiRemove(keys);
}
