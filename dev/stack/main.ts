import {runCommand} from './lifetime';
import {startStack} from './stack';

runCommand(async defer => {
  const stack = await startStack(defer);
  console.log(
    `The stack is ready, and \`npm test\` will use it. Its log is ${stack.logFile}`,
  );
  console.log(`Stop it with Ctrl-C or \`kill ${process.pid}\`.`);
  return stack.running;
});
