import ts from 'typescript';
import { en } from '../src/i18n/en';
import { flattenMessages } from '../test/support/flattenMessages';
import { runCommand } from './runCommand';

/** Uses the type of each `t()` argument, which expands a template into every key it can produce. */
function collectUsedKeys(): Set<string> {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const usedKeys = new Set<string>();

  function visitNode(node: ts.Node): void {
    if (
      ts.isCallExpression(node) &&
      checker.getTypeAtLocation(node.expression).getProperty('$TFunctionBrand')
    ) {
      const argumentType = checker.getTypeAtLocation(node.arguments[0]);
      const keyType = checker.getBaseConstraintOfType(argumentType) ?? argumentType;
      for (const type of keyType.isUnion() ? keyType.types : [keyType]) {
        if (type.isStringLiteral()) {
          usedKeys.add(type.value);
        }
      }
    }
    ts.forEachChild(node, visitNode);
  }

  fileNames.forEach(fileName => visitNode(program.getSourceFile(fileName)!));
  return usedKeys;
}

runCommand(async () => {
  const usedKeys = collectUsedKeys();
  const unusedKeys = flattenMessages(en)
    .map(([key]) => key)
    .filter(key => !usedKeys.has(key.replace(/_(one|other)$/, '')));
  if (unusedKeys.length > 0) {
    throw new Error(`Unused translation keys:\n${unusedKeys.join('\n')}`);
  }
});
