export { ReceiptScreen as default } from "#src/screens/receipt/receipt-screen";
