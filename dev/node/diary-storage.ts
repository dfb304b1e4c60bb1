// Runs the app's export and restore in plain Node, for the benchmark and the fixture script.
import fs from 'node:fs';
import path from 'node:path';

import Libsql from 'libsql';

import type { FileSystem, PickedFile } from '@/adapters/file-system';
import type { Sqlite } from '@/adapters/sqlite';
import { openDiaryDatabase } from '@/db/open-diary-database';
import type { DiaryStorage, TransferControls } from '@/services/backup/photo-transfer';

export const UNATTENDED_CONTROLS: TransferControls = {
  signal: new AbortController().signal,
  onProgress: () => {},
};

function createParentDirectory(filePath: string): string {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** Its URIs are plain paths. */
function createFileSystem(rootDirectory: string): FileSystem {
  return {
    getDocumentUri: (...segments) => path.join(rootDirectory, 'documents', ...segments),
    getCacheUri: (...segments) => path.join(rootDirectory, 'cache', ...segments),
    listFileNames: async (uri) => (fs.existsSync(uri) ? fs.readdirSync(uri) : []),
    readBytes: async (uri) => fs.readFileSync(uri),
    readBase64: async (uri) => fs.readFileSync(uri, 'base64'),
    writeBytes: async (uri, bytes) => fs.writeFileSync(createParentDirectory(uri), bytes),
    moveFile: async (uri, newUri) => fs.renameSync(uri, createParentDirectory(newUri)),
    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),
    deleteDirectory: async (uri) => fs.rmSync(uri, { force: true, recursive: true }),
    pickFile: async () => null,
    excludeFromBackup: async () => {},

    async openReader(uri) {
      const descriptor = fs.openSync(uri, 'r');
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async readRange(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openWriter(uri) {
      const descriptor = fs.openSync(createParentDirectory(uri), 'w');
      return {
        appendBytes: (bytes) => fs.appendFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}

function createSqlite(rootDirectory: string): Sqlite {
  return {
    async openConnection(fileName) {
      const connection = new Libsql(createParentDirectory(path.join(rootDirectory, fileName)));
      return {
        async executeStatement(sql, parameters = []) {
          const statement = connection.prepare(sql);
          if (statement.columns().length > 0) return statement.raw().all(parameters) as unknown[][];
          statement.run(parameters);
          return [];
        },
        closeConnection: async () => void connection.close(),
      };
    },
    deleteDatabase: async (fileName) =>
      fs.rmSync(path.join(rootDirectory, fileName), { force: true }),
  };
}

export async function openNodeDiaryStorage(
  rootDirectory: string,
  userId: string,
): Promise<DiaryStorage> {
  const { database } = await openDiaryDatabase(createSqlite(rootDirectory), userId);
  return { database, fileSystem: createFileSystem(rootDirectory), userId };
}

export function toPickedFile(filePath: string): PickedFile {
  return {
    byteCount: fs.statSync(filePath).size,
    saveCopy: async (uri) => fs.copyFileSync(filePath, createParentDirectory(uri)),
  };
}
