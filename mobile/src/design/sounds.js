export { default as emergencyLeadSound } from "../../assets/emergency-lead.wav";
