const path = require("node:path");

/** Jest lacks Metro's `require.context`, so this hands the folder to expo-router's own reader. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get("callee").matchesPattern("require.context")) return;
      const [folder] = call.get("arguments");
      if (!folder.isStringLiteral()) return;
      const target = JSON.stringify(path.resolve(path.dirname(filename), folder.node.value));
      call.replaceWith(
        template.expression.ast(`require("expo-router/testing-library").getMockContext(${target})`),
      );
    },
  },
});
