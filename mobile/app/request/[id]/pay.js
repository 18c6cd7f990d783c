export { PaymentScreen as default } from "#src/screens/payment/payment-screen";
