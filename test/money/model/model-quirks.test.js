// The same model, against the stand-in at its most awkward.
process.env.PROCESSOR_QUIRKS = "all";
await import("./model.test.js");
