export { JobsScreen as default } from "#src/screens/jobs/jobs-screen";
