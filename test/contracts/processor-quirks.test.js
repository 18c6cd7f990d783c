// The same contract, against the stand-in at its most awkward.
process.env.PROCESSOR_QUIRKS = "all,hosted_only";
delete process.env.PROCESSOR_SANDBOX;
await import("./processor.test.js");
