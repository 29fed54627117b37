import path from 'node:path';
import ts from 'typescript';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../platform/database/migrate';
import { emptyDatabase } from '../test/test-database';
import { MIGRATIONS } from './migrations';

const SCHEMA = path.join(import.meta.dirname, '../platform/database/schema.ts');

const describeColumn = (table: string, column: string, nullable: boolean) =>
  `${table}.${column}${nullable ? ' or null' : ''}`.replace(/_(.)/g, (_, next) =>
    next.toUpperCase(),
  );

function columnsInTypes() {
  const program = ts.createProgram([SCHEMA], {
    strict: true,
    lib: ['lib.es5.d.ts'],
    types: [],
    module: ts.ModuleKind.Preserve,
  });
  const checker = program.getTypeChecker();
  const tables = program.getSourceFile(SCHEMA)?.statements.find(ts.isInterfaceDeclaration);
  if (!tables) throw new Error('schema.ts declares no tables');
  return checker
    .getTypeAtLocation(tables)
    .getProperties()
    .flatMap((table) =>
      checker
        .getTypeOfSymbol(table)
        .getProperties()
        .map((column) => {
          const declared = checker.getTypeOfSymbol(column);
          // Kysely's ColumnType keeps the type that is read under this name.
          const wrapped = declared.getProperty('__select__');
          const read = wrapped ? checker.getTypeOfSymbol(wrapped) : declared;
          const nullable = read.isUnion() && read.types.includes(checker.getNullType());
          return describeColumn(table.name, column.name, nullable);
        }),
    );
}

test('the table types name every column, and agree on which can be null', async () => {
  const { db, close } = await emptyDatabase();
  onTestFinished(close);
  await migrate(db, MIGRATIONS);
  const columnsInDatabase = (await db.introspection.getTables()).flatMap((table) =>
    table.columns.map((column) => describeColumn(table.name, column.name, column.isNullable)),
  );
  expect(columnsInTypes().sort()).toEqual(columnsInDatabase.sort());
});
