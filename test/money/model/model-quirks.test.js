// The same model, against the stand-in at its most awkward.
process.env.PROCESSOR_QUIRKS = "all";
process.env.RUNS ??= "5";
await import("./model.test.js");
