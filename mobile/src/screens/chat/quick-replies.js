const REPLIES = {
  trucker: {
    waiting: ["How far out are you?", "My four-ways are on", "I'm in the cab", "Please call me"],
    on_site: ["Be right out", "How long will it take?", "OK, thanks"],
    after: ["Thanks for the help", "Please call me"],
  },
  provider: {
    waiting: ["On my way", "10 minutes out", "Stuck in traffic", "Can you send a photo?"],
    on_site: ["I'm here", "I can't find you", "Almost done"],
    after: ["Drive safe", "Please call me"],
  },
};

const STAGES = { assigned: "waiting", en_route: "waiting", on_site: "on_site" };

/** What each role most often has to say at this point in the job, for a gloved thumb. */
export const quickReplies = (role, status) => REPLIES[role][STAGES[status] ?? "after"];
