import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift: swiftLanguage });

const SWIFT_PATHS = ['native', 'targets'].flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => join(directory, name)),
);

const parseFile = (language, path) => parse(language, readFileSync(path, 'utf8')).root();
const findAllOfKind = (node, kind) => node.findAll({ rule: { kind } });
const listChildrenOfKind = (node, kind) => node.children().filter((child) => child.kind() === kind);

/** Maps each type to its fields. An optional or nullable field has the suffix `?`. */
function listTypeFields(declarations, fieldKind, optionalPattern) {
  return Object.fromEntries(
    declarations.map((declaration) => [
      declaration.field('name').text(),
      listChildrenOfKind(declaration.field('body'), fieldKind).map(
        (field) => field.field('name').text() + (optionalPattern.test(field.text()) ? '?' : ''),
      ),
    ]),
  );
}

test('the parser reports a Swift syntax error', () => {
  expect(findAllOfKind(parse('swift', 'struct A { let = ) }').root(), 'ERROR')).not.toEqual([]);
});

test.each(SWIFT_PATHS)('%s parses', (path) => {
  expect(findAllOfKind(parseFile('swift', path), 'ERROR').map((node) => node.text())).toEqual([]);
});

test('the JSON contract has the same types and fields in Swift and TypeScript', () => {
  const swiftRoot = parseFile('swift', 'targets/widget/_shared/NativeContract.swift');
  const structs = findAllOfKind(swiftRoot, 'class_declaration').filter((node) =>
    node.text().startsWith('struct'),
  );
  const interfaces = findAllOfKind(
    parseFile(Lang.TypeScript, 'lib/services/native-contract.ts'),
    'interface_declaration',
  );
  const typeScriptFields = listTypeFields(interfaces, 'property_signature', /\?:|\| null/);

  expect(typeScriptFields.CommandResponse).toEqual(['isSuccess', 'message', 'carPlay']);
  expect(listTypeFields(structs, 'property_declaration', /\?$/)).toEqual(typeScriptFields);
});

test('the native module defines every function that TypeScript declares', () => {
  const swiftNames = parseFile('swift', 'native/ios/ParkstubModule.swift')
    .findAll({ rule: { kind: 'call_expression', regex: '^AsyncFunction' } })
    .map((call) => findAllOfKind(call, 'line_str_text')[0].text());
  const [moduleClass] = findAllOfKind(
    parseFile(Lang.TypeScript, 'lib/adapters/native-module.ts'),
    'class_body',
  );
  const declaredNames = listChildrenOfKind(moduleClass, 'method_signature').map((method) =>
    method.field('name').text(),
  );

  expect([...new Set(swiftNames)]).toEqual(declaredNames);
});
