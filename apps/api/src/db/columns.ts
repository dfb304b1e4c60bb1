import { customType } from 'drizzle-orm/mysql-core';

/**
 * Some MySQL builds default to utf8mb3, which rejects emoji, and the default collations ignore
 * accents, so each text column states both.
 */
export const unicodeVarchar = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({
  dataType: ({ length }) => `varchar(${length}) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`,
});

export const uuid = customType<{ data: string }>({
  dataType: () => 'char(36) CHARACTER SET ascii COLLATE ascii_bin',
});
