export { PaymentMethodsScreen as default } from "#src/screens/payment/payment-methods-screen";
