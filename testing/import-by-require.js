/** A Babel plugin that turns `import()` into `require`, as jest runs CommonJS. Metro does the like on a phone. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});
