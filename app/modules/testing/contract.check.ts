/** Nothing here compiles Swift or Kotlin. It parses them, and compares them with the TypeScript. */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import assert from 'node:assert/strict';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import ts from 'typescript';

registerDynamicLanguage({swift, kotlin});

const MODULES = join(__dirname, '..');
const LANGUAGES = [
  {language: 'swift', folder: 'ios', extension: '.swift'},
  {language: 'kotlin', folder: 'android', extension: '.kt'},
];
const TYPES: Record<string, string> = {
  String: 'string',
  'String?': 'string | null',
  '[String]': 'string[]',
  'List<String>': 'string[]',
  Int: 'number',
  Bool: 'boolean',
  Boolean: 'boolean',
  Data: 'Uint8Array',
  ByteArray: 'Uint8Array',
};

const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, ...found]) => found);

/** A grammar either wraps what it cannot read in an error, or invents an empty token for it. */
function syntaxErrors(language: string, code: string) {
  const errors: string[] = [];
  for (const open = [parse(language, code).root()]; open.length > 0;) {
    const node = open.pop()!;
    const invented = node.text() === '' && !node.isNamed();
    if (node.kind() === 'ERROR' || invented) errors.push(`line ${node.range().start.line + 1}`);
    open.push(...node.children());
  }
  return errors;
}

function declared(module: string) {
  const text = readFileSync(join(MODULES, module, 'index.ts'), 'utf8');
  const {statements} = ts.createSourceFile('index.ts', text, ts.ScriptTarget.Latest, true);
  const methods = statements.find(ts.isClassDeclaration)!.members.filter(ts.isMethodDeclaration);
  const events = statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({name}) => name.text.endsWith('Events'));
  const fieldsOf = (record: ts.InterfaceDeclaration) =>
    record.members.map(({name}) => name!.getText());
  return {
    fields: statements.filter(ts.isInterfaceDeclaration).flatMap(fieldsOf),
    exports: {
      name: /requireNativeModule<\w+>\('(\w+)'\)/.exec(text)![1],
      functions: methods
        .map(({name, parameters, type}) => {
          const kind = type!.getText().startsWith('Promise<') ? 'AsyncFunction' : 'Function';
          return `${kind} ${name.getText()}(${parameters.map(one => one.getText()).join(', ')})`;
        })
        .sort(),
      events: ((events?.type as ts.TypeLiteralNode | undefined)?.members ?? [])
        .map(({name}) => name!.getText())
        .sort(),
    },
  };
}

function exported(code: string) {
  const functions = matches(code, /(\w*Function)\("(\w+)"\) \{ (?:\((.*?)\)|([^{}()\n]*?) ->)?/g);
  return {
    name: /\bName\("(\w+)"\)/.exec(code)![1],
    functions: functions
      .map(([kind, name, inSwift, inKotlin]) => {
        const parameters = matches(inSwift ?? inKotlin ?? '', /(\w+): ([^,]+)/g);
        return `${kind} ${name}(${parameters.map(([label, type]) => `${label}: ${TYPES[type!]}`).join(', ')})`;
      })
      .sort(),
    events: matches(/\bEvents\((.*)\)/.exec(code)?.[1] ?? '', /"(\w+)"/g)
      .flat()
      .sort(),
  };
}

test('the parsers do notice broken code', () => {
  assert.notDeepEqual(syntaxErrors('swift', 'class A { func b( { }'), []);
  assert.notDeepEqual(syntaxErrors('kotlin', 'class A {\n  fun b() {\n    c(1\n  }\n}\n'), []);
});

for (const module of readdirSync(MODULES)) {
  for (const {language, folder, extension} of LANGUAGES) {
    const root = join(MODULES, module, folder);
    if (!existsSync(root)) continue;
    const sources = readdirSync(root, {recursive: true, encoding: 'utf8'})
      .filter(path => path.endsWith(extension))
      .map(path => [path, readFileSync(join(root, path), 'utf8')] as const);

    test(`the ${language} of ${module} parses`, () => {
      for (const [path, code] of sources) assert.deepEqual(syntaxErrors(language, code), [], path);
    });

    test(`the ${language} of ${module} exports what its TypeScript declares`, () => {
      const code = sources.map(([, text]) => text).join('\n');
      const {exports, fields} = declared(module);
      assert.deepEqual(exported(code), exports);
      assert.deepEqual(
        matches(code, /sendEvent\(\s*"(\w+)"/g)
          .flat()
          .sort(),
        exports.events,
      );
      for (const field of fields) assert.ok(code.includes(`"${field}"`), `${field} is never sent`);
    });
  }
}

test('the installed react-native-maps has its patch', () => {
  const source = (path: string) =>
    readFileSync(join(MODULES, '../../node_modules/react-native-maps', path), 'utf8');
  for (const view of ['Marker', 'Overlay']) {
    const code = source(`ios/AirGoogleMaps/AIRGoogleMap${view}.m`);
    // React Native's `currentBridge` returns nil, so an image loaded through it never comes.
    assert.ok(!code.includes('moduleForName:@"ImageLoader"'), 'Run `npx patch-package`');
    assert.ok(code.includes('AIRGoogleMapLoadImage('), view);
  }
  const managers = 'android/src/main/java/com/rnmaps/fabric';
  assert.ok(source('src/MapOverlay.tsx').includes('bearing={bearing}'));
  assert.ok(source(`${managers}/OverlayManager.java`).includes('setTransparency(1 - value)'));
  assert.ok(source(`${managers}/MarkerManager.java`).includes('void setZIndex(MapMarker'));
});

test('the installed image picker has its patch', () => {
  const path = '../../node_modules/react-native-image-picker/ios/ImagePickerManager.mm';
  // Unpatched, it opens a black viewfinder when the camera is refused, and reports nothing.
  const asksFirst = /target == camera\) \{\s+\[self checkCameraPermissions:\^/;
  assert.ok(asksFirst.test(readFileSync(join(MODULES, path), 'utf8')), 'Run `npx patch-package`');
});
