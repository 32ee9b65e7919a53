import CustomerDetailScreen from '../../screens/CustomerDetailScreen';
import CustomerFormScreen from '../../screens/CustomerFormScreen';
import CustomersScreen from '../../screens/CustomersScreen';
import EditSiteScreen from '../../screens/EditSiteScreen';

const customerRoutes = {
  tabScreens: {Customers: CustomersScreen},
  stackScreens: {
    CustomerDetail: CustomerDetailScreen,
    CustomerForm: CustomerFormScreen,
    EditSite: EditSiteScreen,
  },
};

export default customerRoutes;
